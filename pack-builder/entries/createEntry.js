import {entryId} from '../../core/pack/ids.js';
import {parseDefinitions} from './parseDefinitions.js';
import {spaceSyllables} from './references.js';

// Weekdays, months and languages have capitalized pinyin but are not proper names.
const CAPITALIZED_WORD =
  /^(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day$|^\w+ month \(of the lunar year\)$|^\w+ \(?language\)?$/;

const isName = (reading, definitions) =>
  /^[A-Z][a-z:]*[1-5]/.test(reading) &&
  !definitions.some(text => CAPITALIZED_WORD.test(text));

/** Creates an entry from a source record. Pass `reading` when `record.reading` is undefined. */
export const createEntry = (record, reading = record.reading) => ({
  id: entryId(record),
  simplified: record.simplified,
  traditional: record.traditional,
  reading: spaceSyllables(reading),
  pinyin: record.pinyin ?? null,
  source: record.source,
  isName: record.isName ?? isName(reading, record.definitions),
  lastResort: record.lastResort ?? false,
  variants: [],
  gloss: null,
  glossary: null,
  ...parseDefinitions(record.definitions),
});
