import {ERHUA, LONGEST_SYLLABLE, SYLLABLES} from '../pinyin/index.js';

// As in index keys, ü is u.
const TYPED_SYLLABLES = new Set(
  [...SYLLABLES].map(syllable => syllable.replace('v', 'u')),
);

/**
 * Returns, in ascending order, the offsets in `letters` that whole syllables reach
 * from offset 0. No syllable continues past a break typed in `units`.
 */
export const findSyllableOffsets = ({letters, units = []}) => {
  const offsets = new Set([0]);
  for (const start of offsets) {
    const maxEnd = Math.min(letters.length, start + LONGEST_SYLLABLE);
    for (let end = start + 1; end <= maxEnd; end++) {
      if (TYPED_SYLLABLES.has(letters.slice(start, end))) {
        offsets.add(end);
        if (letters[end] === ERHUA) {
          offsets.add(end + 1);
        }
      }
      if (units[end - 1]?.endsSyllable) {
        break;
      }
    }
  }
  return [...offsets].sort((a, b) => a - b);
};

export const isPinyin = letters =>
  letters !== '' && findSyllableOffsets({letters}).includes(letters.length);
