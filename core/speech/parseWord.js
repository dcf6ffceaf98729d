import {sayDigits, sayNumber} from './numbers.js';
import {sayLetters} from './spelling.js';

const SYLLABLE = /^([a-z]*[aeiouv][a-z]*|h?m|h?ng?|r)([1-5])$/;
const PIECES = /\d+(?:,\d{3})*(?:\.\d+)?%?|[a-zα-ω]+|[,.!?;:、。—\n]/g;
const PUNCTUATION = /^[^\da-zα-ω]/;

const soundOf = syllable => {
  const [, base, tone] = SYLLABLE.exec(syllable);
  return {base, tone: Number(tone)};
};

const plain = text =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

const soundsOfText = (text, sayFigures) =>
  (plain(text).match(PIECES) ?? []).flatMap(piece => {
    if (PUNCTUATION.test(piece)) {
      return [{isPause: true}];
    }
    return (/^\d/.test(piece) ? sayFigures : sayLetters)(piece).map(soundOf);
  });

const sayEachDigit = figures => sayDigits(figures.replace(/\D/g, ''));

const soundsOfReading = (reading, simplified) => {
  const parts = plain(reading.normalize().replace(/u:|ü/gi, 'v')).split(
    /[\s-]+/,
  );
  const count = parts.filter(part => SYLLABLE.test(part)).length;
  const characters =
    [/\p{Script=Han}/gu, /[\p{Script=Han}\d]/gu]
      .map(pattern => simplified.match(pattern))
      .find(found => found?.length === count) ?? [];
  return parts.flatMap(part =>
    SYLLABLE.test(part)
      ? [{...soundOf(part), character: characters.shift()}]
      : soundsOfText(part, sayEachDigit),
  );
};

/**
 * The sounds of one word or other token, in their written tones:
 * `{base, tone, character?}` or `{isPause}`.
 */
export const parseWord = ({simplified = '', reading}, nextWord) => {
  if (reading) {
    return soundsOfReading(reading, simplified);
  }
  const isYear =
    /^\d{4}$/.test(plain(simplified).trim()) &&
    nextWord?.simplified?.startsWith('年');
  return soundsOfText(simplified, isYear ? sayEachDigit : sayNumber);
};
