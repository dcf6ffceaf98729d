import {COMPLETIONS_MARK, KEY, decodePostings} from '../search/indexFormat.js';
import {normalizeSpelling} from '../search/normalize.js';
import {firstRanks} from '../search/ranks.js';
import {spellingsIn, toSimplified} from '../segmentation/index.js';
import {WORD_ROWS, parseWordRows} from './wordRows.js';

// Longer words of a text are looked up only as written, to limit the key count.
const MAX_MIXED_SCRIPT_LENGTH = 4;

const rowsWhere = column =>
  `SELECT ${WORD_ROWS} FROM json_each(?) AS wanted
   CROSS JOIN entries ON entries.${column} = wanted.value`;

const ROWS_BY_RANK = rowsWhere('frequencyRank');
const ROWS_BY_ID = rowsWhere('id');

const rowsInOrder = condition =>
  `SELECT ${WORD_ROWS} FROM (
     SELECT * FROM entries WHERE ${condition} ORDER BY frequencyRank LIMIT ?
   ) AS entries`;

const FOR_STUDY = "kind = 'word' AND NOT sensitive AND frequencyRank > ?";

// A prefix with many completions has its best ones stored; a scan finds the others'.
const PREFIX = `rtrim(wanted.value, '${COMPLETIONS_MARK}')`;
const POSTINGS = `
  SELECT json_group_array(coalesce(
    (SELECT postings FROM search_keys WHERE key = wanted.value),
    CASE WHEN wanted.value <> ${PREFIX} THEN (
      SELECT group_concat(postings, '') FROM search_keys
      WHERE key > ${PREFIX} AND key < ${PREFIX} || char(1114111)
    ) END,
    ''
  )) AS json FROM json_each(?) AS wanted`;

/** All that search and entries read from a pack. An empty list costs no statement. */
export const createStore = connection => {
  const readJson = async (sql, params) =>
    JSON.parse((await connection.get(sql, params)).json);
  const readRows = async (sql, params) =>
    parseWordRows((await connection.get(sql, params)).text);
  const readRowsByValue = async (sql, values) =>
    values.length > 0 ? readRows(sql, [JSON.stringify(values)]) : [];

  /** Reads `keys`, and returns a function from a key and an optional limit to its postings. */
  const postings = async keys => {
    const texts =
      keys.length > 0 ? await readJson(POSTINGS, [JSON.stringify(keys)]) : [];
    const found = new Map();
    texts.forEach((text, index) => found.set(keys[index], text));
    return (key, limit) => decodePostings(found.get(key) ?? '', limit);
  };

  /** A map from rank to row. */
  const readRowsByRank = async ranks => {
    const rowsByRank = new Map();
    for (const row of await readRowsByValue(ROWS_BY_RANK, ranks)) {
      rowsByRank.set(row.frequencyRank, row);
    }
    return rowsByRank;
  };

  /** A map from each spelling that is a headword to its rows, the everyday one first. */
  const spelled = async spellings => {
    const keys = spellings.map(spelling =>
      KEY.spelling(normalizeSpelling(spelling)),
    );
    const getPostings = await postings(keys);
    const lists = keys.map(key => getPostings(key));
    const found = await readRowsByRank(firstRanks(lists, Infinity));
    return new Map(
      spellings
        .map((spelling, index) => [
          spelling,
          lists[index].map(({rank}) => found.get(rank)),
        ])
        .filter(([, list]) => list.length > 0),
    );
  };

  /** Prefetches the words of `texts`, in any mix of scripts, and returns the lookup for `segment`. */
  const createLookup = async texts => {
    const spellings = spellingsIn(texts);
    const found = await spelled(spellings);
    const lookup = spelling => found.get(spelling);
    const respelled = spellings
      .filter(spelling => spelling.length <= MAX_MIXED_SCRIPT_LENGTH)
      .filter(spelling => !found.has(spelling))
      .map(spelling => [spelling, toSimplified(spelling, lookup)])
      .filter(([spelling, simplified]) => spelling !== simplified);
    const more = await spelled(respelled.map(([, simplified]) => simplified));
    respelled.forEach(([spelling, simplified]) =>
      found.set(spelling, more.get(simplified)),
    );
    return lookup;
  };

  return {
    postings,
    readRowsByRank,
    spelled,
    createLookup,
    rowsWithIds: ids => readRowsByValue(ROWS_BY_ID, ids),
    studyRows: ({afterRank, hskLevel, limit}) =>
      hskLevel
        ? readRows(rowsInOrder(`hskLevel = ? AND ${FOR_STUDY}`), [
            hskLevel,
            afterRank,
            limit,
          ])
        : readRows(rowsInOrder(FOR_STUDY), [afterRank, limit]),
    hskRows: level => readRows(rowsInOrder('hskLevel = ?'), [level, -1]),
    fullRow: id => connection.get('SELECT * FROM entries WHERE id = ?', [id]),
    /** The examples of these entries, best first, each with its `forEntryId`. */
    examples: ranks =>
      connection.all(
        `SELECT sentences.*, entries.id AS forEntryId FROM json_each(?) AS wanted
         CROSS JOIN entries ON frequencyRank = wanted.value
         CROSS JOIN json_each(entries.examples) AS example
         CROSS JOIN sentences ON sentences.id = example.value`,
        [JSON.stringify(ranks)],
      ),
    meta: () =>
      readJson(
        'SELECT json_group_object(key, json(value)) AS json FROM meta',
        [],
      ),
  };
};
