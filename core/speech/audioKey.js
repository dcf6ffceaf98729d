import {parseWord} from './parseWord.js';
import {applyToneChanges} from './toneChanges.js';

export const PAUSE = ',';

/** 儿 as a suffix colours the syllable before it instead of being one. */
const foldErhua = sounds => {
  const folded = [];
  for (const sound of sounds) {
    const previous = folded.at(-1);
    if (sound.base !== 'r') {
      folded.push(sound);
    } else if (previous?.base) {
      folded[folded.length - 1] = {...previous, hasErhua: true};
    } else {
      folded.push({...sound, base: 'er'});
    }
  }
  return folded;
};

const writeSound = (sound, index, sounds) => {
  if (sound.isPause) {
    return ` ${PAUSE} `;
  }
  const gap = sound.word === sounds[index - 1]?.word ? '' : ' ';
  return `${gap}${sound.base}${sound.hasErhua ? '+' : ''}${sound.tone}`;
};

export const wordsOf = audioKey => audioKey.split(' ').filter(Boolean);

/** The syllables of one word of a key: `{base, tone, hasErhua}`. */
export const syllablesOf = word =>
  [...word.matchAll(/([a-z]{1,7})(\+?)([1-5])/g)].map(
    ([, base, erhua, tone]) => ({
      base,
      tone: Number(tone),
      hasErhua: erhua === '+',
    }),
  );

/**
 * What a word or sentence sounds like, so homophones share a key: words apart,
 * tones as spoken, `+` for erhua and `,` for a pause ("ni2hao3 , yi4dian+3").
 *
 * Takes every token in order as `{simplified, reading}`, with numbered pinyin.
 * Punctuation, numbers and Latin text come with no reading. The key is empty
 * when there is nothing to say.
 */
export const audioKeyOf = tokens => {
  const words = tokens.map(token =>
    typeof token === 'string' ? {reading: token} : token,
  );
  const sounds = words.flatMap((token, word) =>
    parseWord(token, words[word + 1]).map(sound => ({...sound, word})),
  );
  return applyToneChanges(foldErhua(sounds))
    .map(writeSound)
    .join('')
    .split(PAUSE)
    .map(phrase => wordsOf(phrase).join(' '))
    .filter(Boolean)
    .join(` ${PAUSE} `);
};
