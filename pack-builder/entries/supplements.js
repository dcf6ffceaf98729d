import {
  capitalize,
  numberedReading,
  parseSyllable,
} from '../../core/pinyin/index.js';
import {bySimplified, unique} from '../collections.js';
import {createEntry} from './createEntry.js';
import {createReadingGenerator} from './generateReading.js';
import {
  applyMainlandSpellings,
  fromTraditional,
  toSimplified,
  toTraditional,
} from './scripts.js';

// Characters beyond the basic block and extension A are missing from phones' fonts.
const HEADWORD = /^[〇\u3400-\u9fff]+(，[\u3400-\u9fff]+)*$/;

const DIALECT_SPELLING =
  /[唔嘅咗喺冇佢哋嘢啲嚟噉咁嗰乜睇攞嘥冚揾搵瞓伓]|系咪|几钿/;

const fits = (reading, simplified) =>
  reading?.split(' ').filter(parseSyllable).length ===
  simplified.replaceAll('，', '').length;

const simplifiedOf = ({simplified, traditional}) =>
  traditional
    ? (simplified ?? fromTraditional(traditional))
    : toSimplified(simplified);

/** 慢慢地, 美丽的 and 妇女们 are a known word and a particle, not words of their own. */
const isInflected = (simplified, {definitions}, taken) =>
  taken.has(simplified.slice(0, -1)) &&
  (/..[的们]$/.test(simplified) ||
    (simplified.endsWith('地') && /ly\b/.test(definitions[0])));

/** Creates entries for the records whose headword no better source has, in either script. */
export const createSupplementaryEntries = (
  {supplements: records, writtenFrequencies},
  knownEntries,
) => {
  if (records.length === 0) {
    return [];
  }
  const generateReading = createReadingGenerator(
    knownEntries,
    writtenFrequencies,
  );
  const spellings = bySimplified(knownEntries);
  const taken = new Set(
    knownEntries.flatMap(e => [e.simplified, e.traditional, ...e.variants]),
  );

  const withReading = record => {
    const given =
      record.reading ?? (record.pinyin && numberedReading(record.pinyin));
    if (fits(given, record.simplified)) {
      return createEntry(record, given);
    }
    const generated = generateReading(record.traditional);
    return (
      generated &&
      createEntry(
        {...record, reading: undefined, pinyin: undefined},
        record.isName ? capitalize(generated) : generated,
      )
    );
  };

  return records.flatMap(record => {
    if (taken.has(record.simplified) || taken.has(record.traditional)) {
      return [];
    }
    const simplified = simplifiedOf(record);
    if (
      taken.has(simplified) ||
      !HEADWORD.test(simplified) ||
      DIALECT_SPELLING.test(simplified) ||
      isInflected(simplified, record, taken)
    ) {
      return [];
    }
    const traditional = record.traditional ?? toTraditional(simplified);
    const [mainEntry] = spellings.get(applyMainlandSpellings(simplified)) ?? [];
    if (mainEntry) {
      mainEntry.variants = unique([
        ...mainEntry.variants,
        simplified,
        traditional,
      ]).filter(variant => variant !== mainEntry.traditional);
      return [];
    }
    const entry = withReading({...record, simplified, traditional});
    if (taken.has(traditional) || !entry?.senses.length) {
      return [];
    }
    taken.add(simplified).add(traditional);
    return entry;
  });
};
