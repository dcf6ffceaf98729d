export const SNAPSHOT_LIMITS = {
  simplified: 500,
  traditional: 500,
  pinyin: 4000,
  gloss: 1000,
  audioKey: 4000,
};

// PostgreSQL can store neither NUL nor half of a surrogate pair.
export const storable = text => text.replace(/[\0\ud800-\udfff]/gu, '');

/** What a star or card keeps of its word, so that it reads well with no pack. */
export const snapshotOf = word => {
  const kept = (field, fallback = '') =>
    storable((word[field] ?? fallback).slice(0, SNAPSHOT_LIMITS[field]));
  return {
    id: word.id,
    simplified: kept('simplified'),
    traditional: kept('traditional', word.simplified),
    pinyin: kept('pinyin'),
    gloss: kept('gloss'),
    audioKey: kept('audioKey'),
    sensitive: Boolean(word.sensitive),
  };
};
