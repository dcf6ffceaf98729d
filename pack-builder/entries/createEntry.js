import {entryId} from '../../core/pack/ids.js';
import {parseDefinitions} from './parseDefinitions.js';

/** An entry from a reader's record. `reading` stands in where the source gives none. */
export const createEntry = (record, reading = record.reading) => ({
  id: entryId(record),
  simplified: record.simplified,
  traditional: record.traditional,
  reading,
  pinyin: record.pinyin ?? null,
  source: record.source,
  isName: record.isName ?? /^[A-Z][a-z:]*[1-5]/.test(reading),
  lastResort: record.lastResort ?? false,
  variants: [],
  gloss: null,
  glossary: null,
  ...parseDefinitions(record.definitions),
});
