import {SNAPSHOT_LIMITS} from '../sync/snapshot.js';

const MAX_ROWS = 50_000;
const MAX_BYTES = 10 * 1024 * 1024;

/** A list that can't be read. Its message says what to do about it. */
export class WordListError extends Error {}

export const isWithinLengthLimit = headword =>
  headword.length <= SNAPSHOT_LIMITS.simplified;

export const checkSize = bytes => {
  if (bytes > MAX_BYTES) {
    throw new WordListError(
      'That list is over 10 MB. Split it, and import one part at a time.',
    );
  }
};

export const checkRowCount = count => {
  if (count > MAX_ROWS) {
    throw new WordListError(
      'That list has over 50,000 rows or words. Split it, and import one part at a time.',
    );
  }
};

export const notText = () =>
  new WordListError(
    'That file is not UTF-8 text. In Excel, save it as “CSV UTF-8”; in Notepad, choose the encoding UTF-8; in Pleco or Anki, export as text.',
  );

export const decodeWordList = bytes => {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw notText();
  }
};
