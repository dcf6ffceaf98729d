import {mapInBatches} from '../mapInBatches.js';
import {checkRowCount, isWithinLengthLimit} from './limits.js';
import {narrowByNotes} from './narrow.js';

const LOOKUP_BATCH_SIZE = 2000;
const WORD_SEPARATOR = /[\s，、；]+/;
const SENTENCE_PUNCTUATION = /[。！？.!?]/;

/** Returns a Map from each of `headwords` that has dictionary entries to those entries. */
const findEntries = async (headwords, dictionary) => {
  const uniqueHeadwords = [...new Set(headwords)].filter(isWithinLengthLimit);
  const matches = await mapInBatches(
    uniqueHeadwords,
    LOOKUP_BATCH_SIZE,
    dictionary.match,
  );
  const pairs = uniqueHeadwords.map((text, index) => [text, matches[index]]);
  return new Map(pairs.filter(([, entries]) => entries.length > 0));
};

const splitHeadword = ({headword}) => {
  if (SENTENCE_PUNCTUATION.test(headword)) {
    return [];
  }
  const parts = headword.split(WORD_SEPARATOR).filter(Boolean);
  checkRowCount(parts.length);
  return parts;
};

const createRow = (item, entries) => ({
  ...item,
  words: narrowByNotes(entries, item),
});

/** Matches an item as several words (`火锅，朋友`), or as one word in both scripts (`火鍋 火锅`). */
const matchParts = (item, entriesByPart) => {
  const parts = splitHeadword(item);
  if (parts.length < 2) {
    return [createRow(item, [])];
  }
  const getEntries = part => entriesByPart.get(part) ?? [];
  const sharedEntries = getEntries(parts[0]).filter(entry =>
    parts.every(part => [entry.simplified, entry.traditional].includes(part)),
  );
  const matchedCount = parts.filter(part => entriesByPart.has(part)).length;
  const isWordList = item.notes.length === 0 && matchedCount > parts.length / 2;
  if (sharedEntries.length > 0 || !isWordList) {
    return [createRow(item, sharedEntries)];
  }
  return parts.map(part =>
    createRow({...item, headword: part, text: part}, getEntries(part)),
  );
};

/** Returns `items` as rows with `words`: their candidate entries, most frequent first. */
export const matchItems = async (items, dictionary) => {
  const headwords = items.map(item => item.headword);
  const entriesByHeadword = await findEntries(headwords, dictionary);
  const parts = items
    .filter(item => !entriesByHeadword.has(item.headword))
    .flatMap(splitHeadword);
  const entriesByPart = await findEntries(parts, dictionary);

  const rows = items.flatMap(item => {
    const entries = entriesByHeadword.get(item.headword);
    return entries ? createRow(item, entries) : matchParts(item, entriesByPart);
  });
  checkRowCount(rows.length);
  return rows;
};
