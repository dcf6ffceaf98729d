const NEUTRAL = 5;
const DIGITS = '〇零一二三四五六七八九';
// After or before these, 一 names a place in a series and keeps its first tone.
const ORDINAL_AFTER = `${DIGITS}十第初`;
const ORDINAL_BEFORE = new RegExp(
  `^(?:[${DIGITS}月号楼季]|年级|等[奖舱座]|把手|线城市)`,
);
// Words that end in 一 keep it unchanged inside longer ones: 统一战线, 唯一性.
const WORD_FINAL_AFTER = '统唯惟单专期周之万';
// Sayings that begin like a count of digits.
const COUNTED_SAYINGS = /^五一十/;
// Neutral syllables that still act as a third tone: 小姐 is xiáojie.
const WEAKENED_THIRD_TONES = '姐手里法点鼠午';
// Reduplicated verbs do too (想想), but these nouns do not.
const REDUPLICATED_NOUNS = '姐奶姥婶嫂宝痒狗';

const isOneOf = (characters, sound) =>
  Boolean(sound?.character) && characters.includes(sound.character);

// 个 is often written neutral, but acts on its neighbours as a fourth tone.
const isFalling = sound => sound.tone === 4 || sound.character === '个';

/** 看一看 and 好不好, but not 一步一步 or 不见不散. */
const splitsRepeatedWord = (sounds, index) =>
  isOneOf(sounds[index + 1].character ?? '', sounds[index - 1]) &&
  sounds[index - 2]?.character !== sounds[index].character;

const toneOfYi = (sounds, index) => {
  const [previous, sound, next] = [-1, 0, 1].map(step => sounds[index + step]);
  const following = sounds
    .slice(index + 1, index + 4)
    .map(({character}) => character ?? ' ')
    .join('');
  const isInsideWord = previous?.word === sound.word;
  const keepsTone =
    (isInsideWord && next.word !== sound.word) ||
    (isInsideWord && isOneOf(WORD_FINAL_AFTER, previous)) ||
    isOneOf(ORDINAL_AFTER, previous) ||
    (ORDINAL_BEFORE.test(following) && !COUNTED_SAYINGS.test(following));
  if (keepsTone) {
    return 1;
  }
  if (splitsRepeatedWord(sounds, index)) {
    return NEUTRAL;
  }
  return isFalling(next) ? 2 : 4;
};

const toneOfBu = (sounds, index) => {
  if (splitsRepeatedWord(sounds, index)) {
    return NEUTRAL;
  }
  return isFalling(sounds[index + 1]) ? 2 : 4;
};

const toneOfYiOrBu = (sound, index, sounds) => {
  if (sounds[index + 1]?.tone) {
    if (sound.character === '一' && sound.base === 'yi' && sound.tone === 1) {
      return toneOfYi(sounds, index);
    }
    if (sound.character === '不' && sound.tone === 4) {
      return toneOfBu(sounds, index);
    }
  }
  return sound.tone;
};

const isWeakenedThirdTone = (sound, previous) => {
  if (
    sound.tone !== NEUTRAL ||
    !sound.character ||
    sound.word !== previous.word
  ) {
    return false;
  }
  return sound.character === previous.character
    ? !isOneOf(REDUPLICATED_NOUNS, sound)
    : isOneOf(WEAKENED_THIRD_TONES, sound);
};

/**
 * A third tone rises before another. The rule applies inside words first, so 我
 * stays low in 我可以, and then between words from left to right.
 */
const raiseThirdTones = (tones, sounds) => {
  const raised = [...tones];
  for (const isInsideWord of [true, false]) {
    sounds.slice(0, -1).forEach((sound, index) => {
      const next = sounds[index + 1];
      const isBeforeThirdTone =
        raised[index + 1] === 3 || isWeakenedThirdTone(next, sound);
      if (
        raised[index] === 3 &&
        isBeforeThirdTone &&
        (sound.word === next.word) === isInsideWord
      ) {
        raised[index] = 2;
      }
    });
  }
  return raised;
};

/** The sounds of a phrase, each with the tone it has in speech. */
export const applyToneChanges = sounds => {
  const tones = raiseThirdTones(sounds.map(toneOfYiOrBu), sounds);
  return sounds.map((sound, index) => ({...sound, tone: tones[index]}));
};
