import {SYLLABLES} from '../../core/pinyin/index.js';

const TONED_SYLLABLES = [...SYLLABLES]
  // eSpeak spells out syllables that have no vowel, such as "hm".
  .filter(base => /[aeiouv]/.test(base))
  .flatMap(base => [1, 2, 3, 4].map(tone => base + tone));

/** A stand-in for the recordings: it says syllables, and has no whole words. */
export const syntheticVoice = () => ({
  id: 'espeak-ng',
  credits: [
    {
      id: 'espeak-ng',
      name: 'eSpeak NG',
      what: 'A synthetic voice that stands in for the recordings',
      by: 'The eSpeak NG project',
      licence: 'GPL-3.0',
      url: 'https://github.com/espeak-ng/espeak-ng',
    },
  ],
  batchCount: 4,
  // Its syllables are short enough for mid-phrase, which halves the encoding.
  isBrisk: true,
  loaderUrl: new URL('synthesize.js', import.meta.url).href,
  fingerprintOf: syllable => syllable,
  catalogue: () => ({
    words: new Map(),
    speakers: [new Map(), new Map(TONED_SYLLABLES.map(name => [name, name]))],
  }),
});
