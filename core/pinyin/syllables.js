// The finals that each initial takes, with ü written v.
const FINALS_BY_INITIAL = {
  '': 'a ai an ang ao e ei en eng er o ou',
  b: 'a ai an ang ao ei en eng i ia ian iang iao ie in ing iu o u',
  p: 'a ai an ang ao ei en eng i ian iao ie in ing o ou u',
  m: 'a ai an ang ao e ei en eng i ian iao ie in ing iu o ou u',
  f: 'a an ang ei en eng iao o ou u',
  d: 'a ai an ang ao e ei en eng i ia ian iao ie ing iu ong ou u uan ui un uo',
  t: 'a ai an ang ao e ei eng i ian iao ie ing ong ou u uan ui un uo',
  n: 'a ai an ang ao e ei en eng i ian iang iao ie in ing iu ong ou u uan un uo v ve',
  l: 'a ai an ang ao e ei eng i ia ian iang iao ie in ing iu o ong ou u uan un uo v ve',
  g: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  k: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  h: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  j: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  q: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  x: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  zh: 'a ai an ang ao e ei en eng i ong ou u ua uai uan uang ui un uo',
  ch: 'a ai an ang ao e en eng i ong ou u ua uai uan uang ui un uo',
  sh: 'a ai an ang ao e ei en eng i ou u ua uai uan uang ui un uo',
  r: 'an ang ao e en eng i ong ou u ua uan ui un uo',
  z: 'a ai an ang ao e ei en eng i ong ou u uan ui un uo',
  c: 'a ai an ang ao e ei en eng i ong ou u uan ui un uo',
  s: 'a ai an ang ao e en eng i ong ou u uan ui un uo',
  y: 'a an ang ao e i in ing o ong ou u uan ue un',
  w: 'a ai an ang ei en eng o u',
};

/** The 儿 that colours the syllable before it, written `r5` in a reading. */
export const ERHUA = 'r';

/** Every full syllable, without tone and with ü written v. */
export const SYLLABLES = new Set(
  Object.entries(FINALS_BY_INITIAL).flatMap(([initial, finals]) =>
    finals.split(' ').map(final => initial + final),
  ),
);

export const LONGEST_SYLLABLE = 6;

const WITHOUT_VOWEL = new Set([ERHUA, 'm', 'n', 'ng', 'hm', 'hng']);

/** Whether toneless, lower-case letters (ü as v) are a syllable, 嗯 and 儿 included. */
export const isSyllable = letters =>
  SYLLABLES.has(letters) || WITHOUT_VOWEL.has(letters);

/** `Nu:3`, `nv3` or `nü3` → `{letters: 'nv', tone: 3}`; null for anything else. */
export const parseSyllable = numbered => {
  const tone = Number(numbered.slice(-1));
  const letters = numbered.slice(0, -1).toLowerCase().replace(/u:|ü/, 'v');
  return tone >= 1 && tone <= 5 && isSyllable(letters) ? {letters, tone} : null;
};

/** Whether every part of a numbered reading is a syllable with a tone. */
export const isValidReading = reading =>
  reading.split(' ').every(part => parseSyllable(part) !== null);
