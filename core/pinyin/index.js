export {
  TONE_MARKS,
  capitalize,
  formatReading,
  isCapitalized,
  plainPinyin,
} from './format.js';
export {numberedReading, toneSpans} from './marked.js';
export {
  ERHUA,
  LONGEST_SYLLABLE,
  SYLLABLES,
  isValidReading,
  parseSyllable,
} from './syllables.js';
