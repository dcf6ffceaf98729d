import {MAX_EXAMPLES} from '../../core/pack/format.js';
import {groupBy, unique} from '../collections.js';
import {isSensitive, isSexual} from '../entries/labels.js';
import {isOneCharacter} from '../entries/splitIntoWords.js';

// Shorter sentences ("你好。") show too little of how a word is used.
const IDEAL_LENGTH = 8;
const MAX_SHARED_WORD_RATIO = 0.6;
const UNTRANSLATED_PENALTY = 5;
// Characters up to this rank include the particles, which have no English counterpart.
const MAX_GRAMMAR_WORD_RANK = 300;
// Segmentation splits these curses into harmless words.
const SPLIT_CURSE = /(^|[\p{P}你他])妈的(\p{P}|$)|[操干]你/u;

const listWords = sentence =>
  unique(sentence.tokens.map(({entry}) => entry)).filter(Boolean);

const computeDifficulty = ({entry, sentence, words, isInTranslation}) => {
  const rarestRank = Math.max(
    300,
    ...words.filter(word => word !== entry).map(word => word.frequencyRank),
  );
  return (
    Math.abs(sentence.simplified.length - IDEAL_LENGTH) +
    5 * Math.log10(rarestRank) +
    (isInTranslation ? 0 : UNTRANSLATED_PENALTY)
  );
};

const isNearDuplicate = (a, b) =>
  a.sentence.en === b.sentence.en ||
  a.words.filter(word => b.words.includes(word)).length >
    MAX_SHARED_WORD_RATIO * Math.max(a.words.length, b.words.length);

const isGrammarWord = ({frequencyRank, gloss}) =>
  frequencyRank <= MAX_GRAMMAR_WORD_RANK ||
  /classifier|measure word|particle/.test(gloss);

/**
 * Names, rare words and single characters are often fragments of an unlisted
 * word (阿尔 in 阿尔吉利亚), so the translation has to confirm them.
 */
const isReliableUse = ({entry, words, isInTranslation}) => {
  const mayBeFragment =
    entry.kind !== 'word' ||
    (isOneCharacter(entry.simplified) && !isGrammarWord(entry));
  return words.length > 1 && (isInTranslation || !mayBeFragment);
};

const selectSentences = (entry, uses) => {
  const ownUses = uses.filter(({sentence}) => sentence.writtenFor === entry);
  const otherUses = uses
    .filter(
      use =>
        !ownUses.includes(use) && !use.sentence.isSlang && isReliableUse(use),
    )
    .map(use => ({...use, difficulty: computeDifficulty(use)}))
    .sort((a, b) => a.difficulty - b.difficulty);

  const selected = ownUses.slice(0, MAX_EXAMPLES);
  for (const use of otherUses) {
    if (selected.length === MAX_EXAMPLES) {
      break;
    }
    if (!selected.some(other => isNearDuplicate(other, use))) {
      selected.push(use);
    }
  }
  const isSideUse = sentence =>
    Boolean(sentence.isSlang) && entry.register === 'standard';
  return selected
    .map(({sentence}) => sentence)
    .sort((a, b) => isSideUse(a) - isSideUse(b));
};

/** Lists the entries that `sentence` may illustrate. A sensitive one needs a sensitive entry. */
const listUses = (sentence, isTranslated) => {
  const words = listWords(sentence);
  const translation = {text: sentence.en.toLowerCase(), labels: []};
  const isSensitiveSentence =
    sentence.sensitive ||
    words.some(word => word.sensitive) ||
    SPLIT_CURSE.test(sentence.simplified) ||
    isSensitive(translation);
  const isSexualSentence = isSexual(translation);

  const isSuitable = entry => {
    if (entry.sensitive) {
      return true;
    }
    if (entry === sentence.writtenFor) {
      return !sentence.sensitive;
    }
    return (
      !isSensitiveSentence &&
      (!isSexualSentence || isSexual({text: entry.gloss}))
    );
  };
  return unique([sentence.writtenFor, ...words])
    .filter(entry => entry && isSuitable(entry))
    .map(entry => ({
      entry,
      sentence,
      words,
      isInTranslation: isTranslated(entry, sentence.en),
    }));
};

/**
 * Sets each entry's `examples`: those written for it, then short and easy ones.
 * Only selected sentences get an id.
 */
export const chooseExamples = (entries, sentences, isTranslated) => {
  const usesByEntry = groupBy(
    sentences.flatMap(sentence => listUses(sentence, isTranslated)),
    ({entry}) => entry,
  );
  let lastId = 0;
  for (const entry of entries) {
    const selected = selectSentences(entry, usesByEntry.get(entry) ?? []);
    for (const sentence of selected) {
      sentence.id ??= ++lastId;
    }
    entry.examples = selected.map(sentence => sentence.id);
  }
};
