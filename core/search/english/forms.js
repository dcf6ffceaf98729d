import {americanSpelling} from './british.js';
import {
  IRREGULAR_DEGREES,
  IRREGULAR_PLURALS,
  IRREGULAR_VERBS,
} from './irregular.js';
import {getSynonyms} from './synonyms.js';
import {GRADABLE_WORDS, PLURAL_ONLY_NOUNS} from './wordClasses.js';

const NOT_INFLECTED =
  /^(news|always|perhaps|series|species|yes|his|its|goods|clothes|[nsfwd]eed)$|(ss|[^n]us|is)$/;

// "hoped" is from hope and never from hop, which would double its p.
const SHORT_CLOSED_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

/** What a word may have been before -ed, -ing, -er or -est was added. */
const stemsBefore = (suffix, word) => {
  const stem = word.replace(suffix, '');
  if (stem === word || stem.length < 2 || !/[aeiouy]/.test(stem)) {
    return [];
  }
  if (SHORT_CLOSED_SYLLABLE.test(stem)) {
    return [`${stem}e`];
  }
  if (stem.endsWith('i')) {
    return [stem.replace(/i$/, 'y'), `${stem}e`, stem];
  }
  if (/..([^aeiou])\1$/.test(stem)) {
    return /^[^aeiou]*[aeiou](ll|ss|ff|zz)$/.test(stem)
      ? [stem]
      : [stem.slice(0, -1), stem];
  }
  return [stem, `${stem}e`];
};

const PLURAL_RULES = [
  [/(..)s$/, '$1'],
  [/(s|x|z|ch|sh|o)es$/, '$1'],
  [/(..)ies$/, '$1y'],
  [/([lar]|ie|oo)ves$/, '$1f'],
  [/ives$/, 'ife'],
  [/men$/, 'man'],
];

const ADVERB_RULES = [
  [/(....)ly$/, '$1'],
  [/(...)ily$/, '$1y'],
];

const applyRules = (rules, word) =>
  rules
    .filter(([pattern]) => pattern.test(word))
    .map(([pattern, replacement]) => word.replace(pattern, replacement));

const toForms = (inflection, words) =>
  words.filter(Boolean).map(word => ({word, inflection}));

const listVerbStems = word =>
  IRREGULAR_VERBS.has(word)
    ? [IRREGULAR_VERBS.get(word)]
    : stemsBefore(/(ed|ing)$/, word);

const listDegreeStems = word =>
  IRREGULAR_DEGREES.has(word)
    ? [IRREGULAR_DEGREES.get(word)]
    : stemsBefore(/(er|est)$/, word).filter(stem => GRADABLE_WORDS.has(stem));

/** Returns the lemmas of which `word` may be a 'plural', 'pluralOnly', 'verb', 'degree' or 'adverb' form. */
export const listBaseForms = word => {
  if (NOT_INFLECTED.test(word) && !IRREGULAR_VERBS.has(word)) {
    return [];
  }
  return [
    ...toForms(PLURAL_ONLY_NOUNS.has(word) ? 'pluralOnly' : 'plural', [
      IRREGULAR_PLURALS.get(word),
      ...applyRules(PLURAL_RULES, word),
    ]),
    ...toForms('verb', listVerbStems(word)),
    ...toForms('degree', listDegreeStems(word)),
    ...toForms('adverb', applyRules(ADVERB_RULES, word)),
  ];
};

/** Returns `word`, its base forms, its synonyms, and the American spelling of each. */
export const listWordForms = word => {
  const forms = [
    {word, inflection: 'none'},
    ...listBaseForms(word),
    ...toForms('synonym', getSynonyms(word)),
  ];
  return forms.flatMap(form => {
    const american = americanSpelling(form.word);
    return american === form.word ? [form] : [form, {...form, word: american}];
  });
};
