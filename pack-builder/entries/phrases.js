import {formatReading} from '../../core/pinyin/index.js';

/**
 * Marks `entry` as the phrase of the phrases.tsv `row`. Its pinyin is spaced by
 * `row.words` and it gets no frequency, so that segmentation still splits it.
 */
export const markAsPhrase = (entry, row) => {
  const syllables = row.pinyin.split(' ');
  entry.isOwnPhrase = true;
  entry.pinyin = row.words
    .split(' ')
    .map(word => formatReading(syllables.splice(0, word.length).join(' ')))
    .join(' ');
};
