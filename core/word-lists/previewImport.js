import {mapInBatches} from '../mapInBatches.js';
import {phraseId} from '../pack/ids.js';
import {phraseOf} from '../phrases.js';
import {plainPinyin} from '../pinyin/index.js';
import {hasHanzi} from '../segmentation/index.js';
import {isWithinLengthLimit, WordListError} from './limits.js';
import {matchItems} from './matchItems.js';
import {parseWordList} from './parseWordList.js';

export const canBePhrase = item =>
  isWithinLengthLimit(item.headword) && hasHanzi(item.headword);

/**
 * Sorts every row of a list into `matched`, `ambiguous`, `notFound`, `already`
 * (starred, or earlier in the list) or `skipped` (titles, headers and remarks).
 * A row is `{line, text}` with the `words` that it may mean, the likeliest first.
 */
export const previewImport = async (text, {dictionary, starredIds}) => {
  const {items, skipped} = parseWordList(text);
  if (items.length === 0) {
    throw new WordListError(
      'There are no words in that. Put one on each line.',
    );
  }
  const rows = await matchItems(items, dictionary);
  const firstWord = rows.findIndex(
    row => row.words.length > 0 || hasHanzi(row.headword),
  );

  const preview = {
    matched: [],
    ambiguous: [],
    notFound: [],
    already: [],
    skipped,
  };
  const seen = new Set(starredIds);
  const groupOf = ({words, headword}, index) => {
    if (index < firstWord) {
      return 'skipped';
    }
    const ids = words.length
      ? words.map(word => word.id)
      : [phraseId(headword)];
    if (ids.some(id => seen.has(id))) {
      return 'already';
    }
    seen.add(ids[0]);
    if (words.length === 0) {
      return 'notFound';
    }
    return words.length === 1 ? 'matched' : 'ambiguous';
  };
  rows.forEach((row, index) => preview[groupOf(row, index)].push(row));
  skipped.sort((a, b) => a.line - b.line);
  return preview;
};

const TONED = /[āáǎàēěīíǐìōǒūǔǖǘǚǜ]|[a-z][1-4]/;

const meaningIn = (notes, sentence) =>
  notes.find(
    note =>
      /\p{L}/u.test(note) &&
      !/^\p{Script=Han}/u.test(note) &&
      !TONED.test(note) &&
      plainPinyin(note) !== plainPinyin(sentence.pinyin),
  );

/**
 * The words that a preview adds, in the list's order. `choices` maps an ambiguous
 * row to the word picked for it. `withPhrases` keeps what was not found as phrases.
 */
export const wordsToImport = async (
  preview,
  {dictionary, starredIds, choices = new Map(), withPhrases = false},
) => {
  const unknown = withPhrases ? preview.notFound.filter(canBePhrase) : [];
  const sentences = await mapInBatches(unknown, 200, batch =>
    dictionary.annotate(batch.map(row => row.headword)),
  );
  const seen = new Set(starredIds);
  return [
    ...[...preview.matched, ...preview.ambiguous].map(row => ({
      line: row.line,
      word: choices.get(row) ?? row.words[0],
    })),
    ...unknown.map(({line, notes}, index) => ({
      line,
      word: phraseOf(sentences[index], meaningIn(notes, sentences[index])),
    })),
  ]
    .sort((a, b) => a.line - b.line)
    .map(({word}) => word)
    .filter(word => !seen.has(word.id) && seen.add(word.id));
};
