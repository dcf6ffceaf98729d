import {MAX_EXAMPLES} from '../../core/pack/format.js';
import {groupBy, unique} from '../collections.js';
import {isSensitive} from '../entries/labels.js';

// Shorter sentences ("你好。") are too bare to show how a word is used.
const IDEAL_LENGTH = 8;
const MOST_SHARED_WORDS = 0.6;

const wordsOf = sentence =>
  unique(sentence.tokens.map(({entry}) => entry)).filter(Boolean);

const difficultyFor = (entry, {sentence, words}) => {
  const rarestRank = Math.max(
    300,
    ...words.filter(word => word !== entry).map(word => word.frequencyRank),
  );
  return (
    Math.abs(sentence.simplified.length - IDEAL_LENGTH) +
    5 * Math.log10(rarestRank)
  );
};

const saysTheSame = (a, b) =>
  a.sentence.en === b.sentence.en ||
  a.words.filter(word => b.words.includes(word)).length >
    MOST_SHARED_WORDS * Math.max(a.words.length, b.words.length);

const chooseFor = (entry, candidates) => {
  const written = candidates.filter(
    ({sentence}) => sentence.writtenFor === entry,
  );
  const others = candidates
    .filter(({sentence}) => sentence.writtenFor !== entry && !sentence.isSlang)
    .map(candidate => ({
      ...candidate,
      difficulty: difficultyFor(entry, candidate),
    }))
    .sort((a, b) => a.difficulty - b.difficulty);

  const chosen = written.slice(0, MAX_EXAMPLES);
  for (const candidate of others) {
    if (chosen.length === MAX_EXAMPLES) {
      break;
    }
    if (!chosen.some(other => saysTheSame(other, candidate))) {
      chosen.push(candidate);
    }
  }
  const isSideUse = sentence =>
    Boolean(sentence.isSlang) && entry.register === 'standard';
  return chosen
    .map(({sentence}) => sentence)
    .sort((a, b) => isSideUse(a) - isSideUse(b));
};

/**
 * Sets each entry's `examples`: the one written for it, then short and easy ones.
 * Only chosen sentences get an id. A coarse one appears only behind a warning.
 */
export const chooseExamples = (entries, sentences) => {
  const uses = sentences.flatMap(sentence => {
    const words = wordsOf(sentence);
    const isCoarse =
      sentence.sensitive ||
      words.some(word => word.sensitive) ||
      isSensitive({text: sentence.en.toLowerCase(), labels: []});
    const suits = entry =>
      entry.sensitive ||
      (entry === sentence.writtenFor ? !sentence.sensitive : !isCoarse);
    return unique([sentence.writtenFor, ...words])
      .filter(entry => entry && suits(entry))
      .map(entry => ({entry, sentence, words}));
  });
  const candidates = groupBy(uses, ({entry}) => entry);

  let lastId = 0;
  for (const entry of entries) {
    entry.examples = chooseFor(entry, candidates.get(entry) ?? []).map(
      sentence => (sentence.id ??= ++lastId),
    );
  }
};
