import {PAUSE, syllablesOf, wordsOf} from './audioKey.js';

// The speaker of the whole words, then one who has every syllable.
const SPEAKERS = [0, 1];

/** A syllable is said in full at the end of a phrase, and shorter inside one. */
export const syllableClipName = ({base, tone, hasErhua}, speaker, isFinal) =>
  `${speaker}:${base}${hasErhua ? '+' : ''}${tone}${isFinal ? '' : '-'}`;

const NEUTRAL_ER = {base: 'er', tone: 5, hasErhua: false};

const separateErhua = syllable =>
  syllable.hasErhua ? [{...syllable, hasErhua: false}, NEUTRAL_ER] : [syllable];

const listClipNames = (syllables, speaker, endsPhrase) =>
  syllables.map((syllable, index) =>
    syllableClipName(
      syllable,
      speaker,
      endsPhrase && index === syllables.length - 1,
    ),
  );

const listClipAlternatives = (word, endsPhrase) => {
  const syllables = syllablesOf(word);
  // The pack has erhua clips only for the syllables that some entry has with 儿.
  const pronunciations = syllables.some(syllable => syllable.hasErhua)
    ? [syllables, syllables.flatMap(separateErhua)]
    : [syllables];
  const joined = pronunciations.flatMap(pronunciation =>
    SPEAKERS.map(speaker => listClipNames(pronunciation, speaker, endsPhrase)),
  );
  // The whole-word recording of a single syllable is too slow inside a phrase.
  return syllables.length === 1 && !endsPhrase ? joined : [[word], ...joined];
};

/** For each word of a key, the lists of clips that could say it, best first. */
export const waysToSay = audioKey =>
  wordsOf(audioKey).map((word, index, words) =>
    listClipAlternatives(word, (words[index + 1] ?? PAUSE) === PAUSE),
  );
