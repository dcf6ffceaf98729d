import {isAllHanzi} from '../entries/scripts.js';

// Frequencies are 100 * log10(uses in a billion words).
const WRITTEN_ONLY_PENALTY = 50;
// The lists count "A" or "88" mostly where they are not Chinese words.
const NOT_HANZI_CEILING = 300;
const STUDIED_WORD_FLOOR = 300;
const OWN_CONTENT_FLOOR = 250;
// The lists predate current slang.
const SLANG_FLOOR = 280;
const OWN_SLANG_FLOOR = 320;

const JIEBA_TAUGHT_FLOOR = 400;
const JIEBA_DAMPING_THRESHOLD = 350;
const JIEBA_DAMPING_DIVISOR = 6;

/**
 * jieba's corpus rates speech (再见) too low and its own topics (石首) too high.
 * Words with one of our examples or glosses therefore rank ahead of the others.
 */
const correctJiebaFrequency = (frequency, {isTaught}) => {
  if (isTaught) {
    return Math.max(frequency, JIEBA_TAUGHT_FLOOR);
  }
  const excess = Math.max(0, frequency - JIEBA_DAMPING_THRESHOLD);
  return frequency - excess + Math.round(excess / JIEBA_DAMPING_DIVISOR);
};

const getListedFrequency = (entry, {spokenFrequencies, writtenFrequencies}) => {
  const written = writtenFrequencies.get(entry.simplified) ?? 0;
  if (spokenFrequencies.size === 0) {
    return correctJiebaFrequency(written, entry);
  }
  return (
    spokenFrequencies.get(entry.simplified) ?? written - WRITTEN_ONLY_PENALTY
  );
};

const isCurrentSlang = ({source, senses}) =>
  source === 'cedict' &&
  senses.some(
    ({labels}) =>
      labels.includes('Internet slang') || labels.includes('neologism'),
  );

/** Returns the frequency of the spelling whose everyday entry is `entry`. */
export const getFrequency = (entry, sources) => {
  if (entry.isOwnPhrase && entry.source === 'cidou') {
    return 0;
  }
  const listed = getListedFrequency(entry, sources);
  const isStudied = entry.isTaught || sources.hskLevels.has(entry.simplified);
  return Math.max(
    isAllHanzi(entry.simplified) ? listed : Math.min(listed, NOT_HANZI_CEILING),
    isStudied ? STUDIED_WORD_FLOOR : 0,
    entry.isOwnContent ? OWN_CONTENT_FLOOR : 0,
    isCurrentSlang(entry) ? SLANG_FLOOR : 0,
    entry.isOwnSlang ? OWN_SLANG_FLOOR : 0,
  );
};
