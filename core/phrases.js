import {phraseId} from './pack/ids.js';

const firstMeaningOf = token => token.gloss.split(';')[0];

/**
 * An annotated sentence as a word that can be starred and reviewed. With no
 * translation, its meaning is that of its words in turn.
 */
export const phraseOf = (sentence, translation) => {
  const {simplified, traditional, pinyin, audioKey} = sentence;
  const words = sentence.tokens.filter(token => token.entryId);
  return {
    id: phraseId(simplified),
    simplified,
    traditional,
    pinyin,
    gloss: translation || words.map(firstMeaningOf).join(' · '),
    audioKey,
    sensitive: words.some(token => token.sensitive),
  };
};
