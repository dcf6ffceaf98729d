import {PAUSE, syllablesOf, wordsOf} from './audioKey.js';

// The speaker of the whole words, then one who has every syllable.
const SPEAKERS = [0, 1];

/** A syllable is said in full at the end of a phrase, and shorter inside one. */
export const syllableClipName = ({base, tone, hasErhua}, speaker, isFinal) =>
  `${speaker}:${base}${hasErhua ? '+' : ''}${tone}${isFinal ? '' : '-'}`;

const waysToSayWord = (word, endsPhrase) => {
  const syllables = syllablesOf(word);
  const inVoiceOf = speaker =>
    syllables.map((syllable, index) =>
      syllableClipName(
        syllable,
        speaker,
        endsPhrase && index === syllables.length - 1,
      ),
    );
  // A lone syllable recorded as a word would drag in the middle of a phrase.
  const whole = syllables.length === 1 && !endsPhrase ? [] : [[word]];
  return [...whole, ...SPEAKERS.map(inVoiceOf)];
};

/** For each word of a key, the lists of clips that could say it, best first. */
export const waysToSay = audioKey =>
  wordsOf(audioKey).map((word, index, words) =>
    waysToSayWord(word, (words[index + 1] ?? PAUSE) === PAUSE),
  );
