import {COMPLETIONS_MARK, KEY, decodePostings} from '../search/indexFormat.js';
import {normalizeSpelling} from '../search/normalize.js';
import {firstRanks} from '../search/ranks.js';
import {spellingsIn, toSimplified} from '../segmentation/index.js';

// Longer words of a text are looked up only as written, to limit the key count.
const MAX_MIXED_SCRIPT_LENGTH = 4;

// Each statement answers with one JSON value, which crosses from SQLite to
// JavaScript several times faster than the same rows do.

const WORD_ROWS = `json_group_array(json_array(frequencyRank, entries.id, simplified,
  traditional, reading, pinyin, gloss, register, sensitive, hskLevel, frequency,
  kind, taiwanReading)) AS json`;

const toRow = values => ({
  frequencyRank: values[0],
  id: values[1],
  simplified: values[2],
  traditional: values[3],
  reading: values[4],
  pinyin: values[5],
  gloss: values[6],
  register: values[7],
  sensitive: values[8],
  hskLevel: values[9],
  frequency: values[10],
  kind: values[11],
  taiwanReading: values[12],
});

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
  const read = async (sql, params) =>
    JSON.parse((await connection.get(sql, params)).json);
  const readEach = async (sql, list) =>
    list.length > 0 ? read(sql, [JSON.stringify(list)]) : [];

  /** Reads these keys, and gives a function from key to postings. */
  const postings = async keys => {
    const found = new Map();
    (await readEach(POSTINGS, keys)).forEach(
      (text, index) => text && found.set(keys[index], text),
    );
    return key => decodePostings(found.get(key) ?? '');
  };

  /** A map from rank to row. */
  const rows = async ranks =>
    new Map(
      (await readEach(ROWS_BY_RANK, ranks)).map(values => [
        values[0],
        toRow(values),
      ]),
    );

  /** A map from each spelling that is a headword to its rows, the everyday one first. */
  const spelled = async spellings => {
    const keys = spellings.map(spelling =>
      KEY.spelling(normalizeSpelling(spelling)),
    );
    const lists = keys.map(await postings(keys));
    const found = await rows(firstRanks(lists, Infinity));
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

  const readRows = async (sql, params) => (await read(sql, params)).map(toRow);

  return {
    postings,
    rows,
    spelled,
    createLookup,
    rowsWithIds: async ids => (await readEach(ROWS_BY_ID, ids)).map(toRow),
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
      read('SELECT json_group_object(key, json(value)) AS json FROM meta', []),
  };
};
