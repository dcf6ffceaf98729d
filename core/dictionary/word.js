import {audioKeyOf} from '../speech/index.js';

// Worked out when read, since a search makes a hundred words and few are played.
const AUDIO_KEY = {
  enumerable: true,
  get() {
    return audioKeyOf([{simplified: this.simplified, reading: this.reading}]);
  },
};

/** A row of `entries` as the app sees it. */
export const toWord = row =>
  Object.defineProperty(
    {
      id: row.id,
      simplified: row.simplified,
      traditional: row.traditional,
      pinyin: row.pinyin,
      gloss: row.gloss,
      sensitive: Boolean(row.sensitive),
      reading: row.reading,
      hskLevel: row.hskLevel,
      register: row.register,
      frequencyRank: row.frequencyRank,
    },
    'audioKey',
    AUDIO_KEY,
  );

/** Returns the fields of a word that `lookup --json` and `GET /dict/search` list. */
export const summarizeWord = ({
  id,
  simplified,
  traditional,
  pinyin,
  gloss,
}) => ({id, simplified, traditional, pinyin, gloss});
