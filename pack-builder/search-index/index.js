import {
  MAX_RANK,
  SEARCH_SCHEMA,
  encodePostings,
} from '../../core/search/indexFormat.js';
import {insideLists, pinyinLists, spellingLists} from './chineseKeys.js';
import {englishLists} from './englishKeys.js';
import {addCompletions, bestPostings} from './postingLists.js';

const HSK_INDEX =
  'CREATE INDEX entries_by_hsk_level ON entries (hskLevel) WHERE hskLevel IS NOT NULL';

/** Adds the search tables to a pack that has its entries, which come sorted by rank. */
export const writeSearchIndex = (database, {entries, sentences}) => {
  if (entries.length > MAX_RANK) {
    throw new Error(`The search index holds at most ${MAX_RANK} entries.`);
  }
  const spellings = spellingLists(entries);
  const {meanings, mentions} = englishLists(entries, sentences);
  const allLists = [
    insideLists(entries, spellings),
    addCompletions(meanings),
    addCompletions(pinyinLists(entries)),
    addCompletions(spellings),
    mentions,
  ];

  database.transaction(() => {
    database.exec(SEARCH_SCHEMA);
    database.exec(HSK_INDEX);
    const insert = database.prepare('INSERT INTO search_keys VALUES (?, ?)');
    for (const lists of allLists) {
      for (const key of [...lists.keys()].sort()) {
        insert.run(key, encodePostings(bestPostings(lists.get(key))));
      }
    }
  })();
};
