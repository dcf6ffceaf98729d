import {
  audioKeyOf,
  PAUSE,
  SPELLING_SYLLABLES,
  syllableClipName,
  syllablesOf,
} from '../../core/speech/index.js';
import {bestOf} from '../collections.js';

const NEUTRAL = 5;
// A rising tone starts level at mid pitch, which is nearest to a neutral one.
const TONES_TO_CUT_NEUTRAL_FROM = [2, 3, 4, 1];
// 一, 不 and 儿 have these sounds only next to other words.
const CONTEXTUAL_SYLLABLES = 'yi2 yi4 yi5 bu2 bu5 er5';

/** Every `{base, tone, hasErhua, isFinal}` that a text made of entries can need. */
const neededSyllables = entries => {
  const keys = entries.map(entry => audioKeyOf([entry]));
  const written = [...keys, ...SPELLING_SYLLABLES, CONTEXTUAL_SYLLABLES]
    .join('')
    .split(/(?<=\d)[ ,]*/);
  return syllablesOf([...new Set(written)].join('')).flatMap(syllable => [
    {...syllable, isFinal: true},
    {...syllable, isFinal: false},
    ...(syllable.tone === 3 ? [{...syllable, tone: 2, isFinal: false}] : []),
  ]);
};

const sharedLength = (first, second) => {
  const index = first.findIndex((letter, at) => letter !== second[at]);
  return index === -1 ? first.length : index;
};

/** Two syllables whose start and end make one nobody recorded: bi + yang. */
const halvesOf = (base, speaker) => {
  const bases = [...speaker.keys()].map(name => name.slice(0, -1));
  const backwards = text => [...text].reverse();
  return [
    bestOf(bases, other => sharedLength([...base], other)),
    bestOf(
      bases.filter(other => /^[aeowy]/.test(other)),
      other => sharedLength(backwards(base), backwards(other)),
    ),
  ];
};

const sourcesOf = ({base, tone, hasErhua}, speaker, mustSayAll) => {
  const tones = tone === NEUTRAL ? TONES_TO_CUT_NEUTRAL_FROM : [tone];
  const find = name =>
    tones.map(each => speaker.get(name + each)).find(Boolean);
  const parts = find(base) || !mustSayAll ? [base] : halvesOf(base, speaker);
  return [...parts, ...(hasErhua ? ['er'] : [])].map(find);
};

const shapeOf = ({tone, isFinal}, voice) => {
  if (tone === NEUTRAL) {
    return 'neutral';
  }
  if (isFinal || voice.isBrisk) {
    return 'whole';
  }
  return tone === 3 ? 'halfThird' : 'short';
};

/** What to encode: a map from clip name to `{shape, sources}`. */
export const planClips = (entries, voice) => {
  const {words, speakers} = voice.catalogue(entries);
  const plan = new Map([[PAUSE, {shape: 'pause', sources: []}]]);
  for (const [key, source] of words) {
    plan.set(key, {shape: 'whole', sources: [source]});
  }
  for (const syllable of neededSyllables(entries)) {
    speakers.forEach((speaker, index) => {
      const isLast = index === speakers.length - 1;
      const sources = sourcesOf(syllable, speaker, isLast);
      const name = syllableClipName(syllable, index, syllable.isFinal);
      if (sources.every(Boolean)) {
        plan.set(name, {shape: shapeOf(syllable, voice), sources});
      } else if (isLast) {
        const {base, tone} = syllable;
        throw new Error(`The voice ${voice.id} lacks ${base}${tone}.`);
      }
    });
  }
  return plan;
};
