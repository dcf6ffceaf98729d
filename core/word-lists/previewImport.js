import {phraseId} from '../pack/ids.js';
import {phraseOf} from '../phrases.js';
import {plainPinyin} from '../pinyin/index.js';
import {hasHanzi} from '../segmentation/index.js';
import {SNAPSHOT_LIMITS} from '../sync/snapshot.js';
import {WordListError} from './limits.js';
import {narrowByNotes} from './narrow.js';
import {parseWordList} from './parseWordList.js';

const inBatches = async (all, size, ask) => {
  const answers = [];
  for (let start = 0; start < all.length; start += size) {
    answers.push(await ask(all.slice(start, start + size)));
  }
  return answers.flat();
};

const fits = ({headword}) => headword.length <= SNAPSHOT_LIMITS.simplified;

export const canBePhrase = item => fits(item) && hasHanzi(item.headword);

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
  const spelled = await inBatches(items, 2000, batch =>
    dictionary.match(batch.map(item => (fits(item) ? item.headword : ''))),
  );
  const rows = items.map((item, index) => ({
    ...item,
    words: narrowByNotes(spelled[index], item),
  }));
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
    if (words.length === 0) {
      return 'notFound';
    }
    seen.add(ids[0]);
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
  const sentences = await inBatches(unknown, 200, batch =>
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
