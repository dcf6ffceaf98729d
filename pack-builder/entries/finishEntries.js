import {formatReading} from '../../core/pinyin/index.js';
import {bySimplified, unique} from '../collections.js';
import {glossOf} from './gloss.js';
import {isSexual, registerOf} from './labels.js';
import {
  findReferenced,
  hasNotation,
  referencesIn,
  replaceReferences,
} from './references.js';
import {createPinyinWriter} from './wordPinyin.js';

const MAX_BORROWED_SENSES = 4;

/** An entry that says only "see X" gets X's meanings, ahead of the link. */
const meaningsOf = (entry, spellings, visited = []) => {
  const own = entry.senses.filter(sense => !sense.pointer);
  if (own.length > 0 || visited.includes(entry)) {
    return own;
  }
  return entry.senses
    .filter(({pointer}) => pointer.kind !== 'part')
    .map(({pointer}) => findReferenced(pointer.reference, spellings))
    .filter(Boolean)
    .flatMap(target => meaningsOf(target, spellings, [...visited, entry]))
    .slice(0, MAX_BORROWED_SENSES);
};

const withLinks = (sense, entry, spellings) => {
  if (!hasNotation(sense.text)) {
    return {...sense, traditionalText: sense.text, links: []};
  }
  const find = reference => findReferenced(reference, spellings);
  const writeIn = script =>
    replaceReferences(sense.text, reference =>
      reference.reading && !find(reference)
        ? `${reference[script]} ${formatReading(reference.reading)}`
        : reference[script],
    );
  const links = unique(referencesIn(sense.text).map(find))
    .filter(target => target && target !== entry)
    .map(({id, simplified, traditional, pinyin}) => ({
      entryId: id,
      simplified,
      traditional,
      pinyin,
    }));
  return {
    ...sense,
    text: writeIn('simplified'),
    traditionalText: writeIn('traditional'),
    links,
  };
};

const summarizeSenses = entry => {
  const main = entry.senses.filter(sense => !sense.isSideSense);
  const meanings = main.filter(sense => !sense.pointer);
  const hasSensitiveSense = meanings.some(sense => sense.sensitive);
  const flagged = meanings.filter(
    sense => sense.sensitive || (hasSensitiveSense && isSexual(sense)),
  );
  // One vulgar side sense does not hide an everyday word.
  entry.sensitive = main[0].sensitive
    ? flagged.length * 2 >= meanings.length
    : flagged.length * 2 > meanings.length;
  const shown = main.filter(sense => entry.sensitive || !sense.sensitive);
  entry.register = registerOf(shown[0].labels);
  entry.gloss ??= glossOf(shown);
};

/** Completes ranked entries: pinyin, links, measure words, gloss, register, sensitivity. */
export const finishEntries = entries => {
  const spellings = bySimplified(entries);
  const writePinyin = createPinyinWriter(spellings);
  for (const entry of entries) {
    entry.pinyin ??= writePinyin(entry);
  }
  const allSenses = entries.map(entry =>
    unique([...meaningsOf(entry, spellings), ...entry.senses]),
  );
  entries.forEach((entry, index) => {
    entry.senses = allSenses[index].map(sense =>
      withLinks(sense, entry, spellings),
    );
    entry.measureWordEntries = unique(
      entry.measureWordReferences.map(reference =>
        findReferenced(reference, spellings),
      ),
    ).filter(Boolean);
    summarizeSenses(entry);
  });
};
