import {
  formatReading,
  isValidReading,
  plainPinyin,
} from '../../core/pinyin/index.js';
import {bestOf} from '../collections.js';

// CC-CEDICT refers to a word as 個|个[ge4], 人[ren2] or 個|个.
const SPELLING = String.raw`[\p{sc=Han}\p{sc=Bopomofo}\p{sc=Greek}A-Za-z\d〇○□·・，、：%…∼]+`;
const READING = String.raw`\[([\p{L}\d:,·'\- ]+)\]`;
const REFERENCE = new RegExp(
  `(?:(${SPELLING})\\|)?(${SPELLING})(?:${READING})?`,
  'gu',
);
const BARE_READING = /\[([A-Za-z:,·'\- ]+[1-5][A-Za-z\d:,·'\- ]*)\]/g;
const BARE_SYLLABLES = /\b[a-z]+:?[1-5](?: [a-z]+:?[1-5])+\b/g;

export const spaceSyllables = reading =>
  reading.replace(/(?<=[a-z:][1-5])-?(?=[A-Za-z])/g, ' ').trim();

const referenceOf = ([, traditional, simplified, reading]) =>
  traditional ||
  /[a-z:][1-5]/.test(reading ?? '') ||
  /\p{sc=Han}/u.test(simplified)
    ? {
        traditional: traditional ?? simplified,
        simplified,
        reading: reading && spaceSyllables(reading),
      }
    : null;

export const hasNotation = text => /[\p{sc=Han}|[]|[a-z:][1-5] /u.test(text);

export const referencesIn = text =>
  [...text.matchAll(REFERENCE)].map(referenceOf).filter(Boolean);

/** Rewrites each reference with `write`, and other numbered pinyin with tone marks. */
export const replaceReferences = (text, write) =>
  text
    .replace(REFERENCE, (...match) => {
      const reference = referenceOf(match);
      return reference ? write(reference) : match[0];
    })
    .replace(BARE_READING, (_, reading) =>
      formatReading(spaceSyllables(reading)),
    )
    .replace(BARE_SYLLABLES, run =>
      isValidReading(run) ? formatReading(run) : run,
    );

/** The entry that a reference means, among the entries with its simplified form. */
export const findReferenced = (reference, spellings) => {
  const reading = reference.reading?.toLowerCase();
  const candidates = (spellings.get(reference.simplified) ?? []).filter(
    entry => !reading || plainPinyin(entry.reading) === plainPinyin(reading),
  );
  return bestOf(
    candidates,
    entry =>
      4 * (entry.reading.toLowerCase() === reading) +
      2 * (entry.traditional === reference.traditional) +
      (entry.reading === reference.reading),
  );
};
