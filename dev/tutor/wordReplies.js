import {loadEntryDetails} from '../../server/tutor/references.js';
import {NOTE_SUPPLEMENTS} from './content.js';
import {ALL_EXAMPLES, formatQuote, listEntryExamples} from './examples.js';

const MAX_SIMILAR_WORD_COUNT = 4;
const MAX_ALTERNATIVE_COUNT = 2;
const MAX_LISTED_WORD_COUNT = 30;
const MAX_SEARCHED_WORD_COUNT = 6;

const REGISTER_DESCRIPTIONS = {
  standard: 'The dictionary does not tag it as slang or colloquial.',
  colloquial: 'It is colloquial, so it suits speech more than formal writing.',
  slang: 'It is slang, so keep it for casual talk.',
  internet: 'It is internet slang, so keep it for chats and casual talk.',
};

const STOP_WORDS = new Set(
  'a an and vs the to of is are am be do does did will would it at in on for please'.split(
    ' ',
  ),
);

const formatHeadword = word => `**${word.simplified}** (${word.pinyin})`;

const formatWordList = words =>
  words.map(word => `- ${formatHeadword(word)}: ${word.gloss}`).join('\n');

const formatDefinition = entry => {
  const meanings = new Set(entry.meanings.flatMap(text => text.split('; ')));
  return `${formatHeadword(entry)} means: ${[...meanings].join('; ')}.`;
};

export const formatMeasureWords = ({simplified, measureWords = []}, strings) =>
  measureWords.length > 0 &&
  strings.formatMeasureWords(
    simplified,
    measureWords.map(word => word.simplified),
  );

const formatUsage = (entry, question) => {
  const isRegisterRelevant =
    entry.register !== 'standard' ||
    /formal|polite|rude|slang|casual/i.test(question);
  return [
    entry.hskLevel &&
      `It is an HSK ${entry.hskLevel === 7 ? '7–9' : entry.hskLevel} word.`,
    isRegisterRelevant && REGISTER_DESCRIPTIONS[entry.register],
    entry.sensitive && 'It can offend.',
  ]
    .filter(Boolean)
    .join(' ');
};

const describeEntry = (entry, {question, isChinese, strings}, exampleCount) => [
  formatDefinition(entry),
  !isChinese && formatUsage(entry, question),
  formatMeasureWords(entry, strings),
  ...listEntryExamples(entry).slice(0, exampleCount).map(formatQuote),
];

export const composeWordExplanation = context => {
  const {entries, strings} = context;
  if (entries.length === 1) {
    return [strings.definition, ...describeEntry(entries[0], context, 2)];
  }
  const [mostCommon] = entries.toSorted(
    (a, b) => a.frequencyRank - b.frequencyRank,
  );
  return [
    strings.comparison,
    ...entries.flatMap(entry => describeEntry(entry, context, 1)),
    strings.formatMostCommon(mostCommon.simplified),
  ];
};

const normalizeEnglish = text =>
  text
    .toLowerCase()
    .replace(/['’]m\b/g, ' am')
    .replace(/['’]re\b/g, ' are')
    .replace(/['’]s\b/g, ' is')
    .replace(/['’]d\b/g, ' would')
    .replace(/n['’]t\b/g, ' not')
    .replace(/\(.*?\)|[^a-z ]/g, '')
    .trim();

/** Searches for `term`, omitting sensitive words, which the user did not ask about. */
const searchWords = async (dictionary, term) => {
  const {results} = await dictionary.search(term);
  return results.filter(word => !word.sensitive);
};

export const composeSimilarWords = async ({dictionary, entries, strings}) => {
  const [entry] = entries;
  const [firstMeaning] = entry.gloss.split(/[;,]/);
  const results = await searchWords(dictionary, normalizeEnglish(firstMeaning));
  const words = results
    .filter(word => word.simplified !== entry.simplified)
    .slice(0, MAX_SIMILAR_WORD_COUNT);
  if (words.length === 0)
    return [formatDefinition(entry), strings.noSimilarWords];
  return [formatDefinition(entry), strings.similarWords, formatWordList(words)];
};

export const composeBreakdown = async context => {
  const {dictionary, sentence, usedNotes, isChinese, strings} = context;
  const [{tokens}] = await dictionary.annotate([sentence]);
  const wordsById = new Map(
    tokens.filter(token => token.entryId).map(token => [token.entryId, token]),
  );
  const words = [...wordsById.values()].slice(0, MAX_LISTED_WORD_COUNT);
  const hints = isChinese
    ? []
    : usedNotes.map(note => NOTE_SUPPLEMENTS[note.title].summary);
  return [strings.wordByWord, `> ${sentence}`, formatWordList(words), ...hints];
};

const searchEachWord = async (dictionary, text) => {
  const terms = normalizeEnglish(text)
    .split(/ +/)
    .filter(term => !STOP_WORDS.has(term));
  const words = [];
  for (const term of terms.slice(0, MAX_SEARCHED_WORD_COUNT)) {
    const results = await searchWords(dictionary, term);
    words.push(...results.slice(0, 1));
  }
  return words;
};

/** Compares the best entry for each English or pinyin word of `text`. */
export const composeTermComparison = async (context, text) => {
  const {dictionary, strings} = context;
  const words = await searchEachWord(dictionary, text);
  if (words.length === 0) return [strings.help];
  const wordsById = new Map(words.map(word => [word.id, word]));
  const entries = await Promise.all(
    [...wordsById.values()].map(word => loadEntryDetails(dictionary, word)),
  );
  return composeWordExplanation({...context, entries});
};

const composeSearchResults = async (context, [bestWord, ...otherWords]) => {
  const entry = await loadEntryDetails(context.dictionary, bestWord);
  const explanation = composeWordExplanation({...context, entries: [entry]});
  const alternatives = otherWords
    .filter(word => word.hskLevel)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  if (alternatives.length === 0) return explanation;
  return [
    ...explanation,
    context.strings.alternatives,
    formatWordList(alternatives),
  ];
};

/** Translates `context.searchTerm`, which is English or pinyin. */
export const composeTranslation = async context => {
  const {dictionary, searchTerm, strings} = context;
  const phrase = ALL_EXAMPLES.find(
    ({english}) => normalizeEnglish(english) === normalizeEnglish(searchTerm),
  );
  if (phrase) return [strings.translation, formatQuote(phrase)];
  const results = await searchWords(dictionary, searchTerm);
  if (results.length > 0) return composeSearchResults(context, results);
  const words = await searchEachWord(dictionary, searchTerm);
  if (words.length === 0) return [strings.help];
  return [strings.noTranslation, formatWordList(words)];
};
