// Stars and cards hold these ids for good, so the hash must never change.

const hash32 = (text, seed, multiplier) => {
  let state = seed;
  for (let index = 0; index < text.length; index += 1) {
    state = Math.imul(state ^ text.charCodeAt(index), multiplier);
    state ^= state >>> 15;
  }
  state = Math.imul(state ^ text.length, multiplier);
  return (state ^ (state >>> 16)) >>> 0;
};

/** A positive integer of at most 2^52. */
const hashToId = text =>
  (hash32(text, 0x811c9dc5, 0x85ebca6b) >>> 12) * 2 ** 32 +
  hash32(text, 0x27d4eb2f, 0x9e3779b1) +
  1;

/** `reading` is the source's numbered pinyin. Leave it out where it was generated. */
export const entryId = ({traditional, simplified, reading}) =>
  hashToId(['entry', traditional, simplified, reading ?? ''].join('\t'));

/** The id of a starred phrase that is no entry. */
export const phraseId = simplified => hashToId(`phrase\t${simplified}`);
