import {MAX_RANK, SEARCH_SCHEMA} from '../../core/search/indexFormat.js';
import {
  buildInsideLists,
  buildPinyinLists,
  buildSpellingLists,
} from './chineseKeys.js';
import {buildEnglishLists} from './englishKeys.js';
import {
  addCompletionRows,
  encodePostingList,
  toSortedRows,
} from './postingLists.js';
import {buildSuccessorLists} from './successorKeys.js';

const HSK_INDEX =
  'CREATE INDEX entries_by_hsk_level ON entries (hskLevel) WHERE hskLevel IS NOT NULL';

/** Adds the search tables to a pack. `entries` must be sorted by `frequencyRank`. */
export const writeSearchIndex = (
  database,
  {entries, sentences, supplements = []},
) => {
  if (entries.length > MAX_RANK) {
    throw new Error(
      `entries.length=${entries.length} exceeds MAX_RANK=${MAX_RANK}`,
    );
  }
  const spellings = buildSpellingLists(entries);
  const {meanings, mentions} = buildEnglishLists({
    entries,
    sentences,
    supplements,
  });
  const rowGroups = [
    toSortedRows(buildInsideLists(entries, spellings)),
    addCompletionRows(toSortedRows(meanings)),
    toSortedRows(buildSuccessorLists(sentences)),
    addCompletionRows(toSortedRows(buildPinyinLists(entries))),
    addCompletionRows(toSortedRows(spellings)),
    toSortedRows(mentions),
  ];

  database.transaction(() => {
    database.exec(SEARCH_SCHEMA);
    database.exec(HSK_INDEX);
    const insert = database.prepare('INSERT INTO search_keys VALUES (?, ?)');
    for (const [key, postings] of rowGroups.flat()) {
      insert.run(key, encodePostingList(postings));
    }
  })();
};
