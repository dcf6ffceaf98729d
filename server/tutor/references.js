import {isChineseFollowUp} from '../../core/tutor/followUps.js';
import {
  extractMentionedWords,
  matchGrammarNotes,
} from '../prompts/grammar/index.js';

const MAX_ENTRY_COUNT = 8;
const DETAILED_ENTRY_COUNT = 3;
const SEARCH_RESULT_COUNT = 2;
const MAX_SENSE_COUNT = 5;
const EXCERPT_PART_LENGTH = 150;

// Hanzi followed by the intended reading: 行 (háng).
const SPELLING_WITH_READING =
  /(\p{Script=Han}+)\s*[(（]([\p{Script=Latin} ']+)[)）]/gu;

// A term that a question quotes in English or pinyin.
const TERM = String.raw`["'“‘]?(\p{Script=Latin}[\p{Script=Latin}\d'’ -]{0,40}?)[?.!]?["'”’]?`;
const TERM_PATTERNS = [
  String.raw`\b(?:say|write|word for|Chinese for|translate|meaning of|define) ${TERM}(?: (?:in|to|into) (?:Chinese|Mandarin)|\s*[?.!,？]|$)`,
  String.raw`\bdoes ${TERM} mean`,
  String.raw`\bwhat(?: is|['’]?s) ${TERM} in (?:Chinese|Mandarin)`,
  String.raw`${TERM}\s*(?:用?(?:中文|汉语))?(?:怎么说|是什么意思)`,
].map(source => new RegExp(source, 'iu'));
const BACK_REFERENCE =
  /^(it|that|this|these|those)( again| one| word| sentence)?$/i;

// Words that phrase a question in Chinese, rather than being its topic.
const QUESTION_WORDS = new Set(
  '请问 请 什么 意思 区别 用法 怎么 怎么说 为什么 句子 中文 解释'.split(' '),
);

/** A `catch` handler: the tutor keeps working while the server has no pack. */
export const ignoreMissingPack = error => {
  if (error.code !== 'no_pack') throw error;
};

/** Returns "umbrella" for "How do I say umbrella?", or undefined. */
export const extractSearchTerm = text =>
  TERM_PATTERNS.map(pattern => text.match(pattern)?.[1]).find(
    term => term && !BACK_REFERENCE.test(term),
  );

const findMentionedWords = async (dictionary, text) => {
  const readings = new Map(
    [...text.matchAll(SPELLING_WITH_READING)].map(([, spelling, reading]) => [
      spelling,
      reading,
    ]),
  );
  const hanziRuns = text.match(/\p{Script=Han}+/gu) ?? [];
  const words = [];
  for (const run of hanziRuns.slice(0, MAX_ENTRY_COUNT)) {
    // 共和国 is one word, although 和 usually separates two.
    const [wholeMatches] = await dictionary.match([run]);
    const spellings =
      wholeMatches.length > 0 ? [run] : extractMentionedWords(run);
    for (const matches of await dictionary.match([...new Set(spellings)])) {
      words.push(
        matches.find(word => word.pinyin === readings.get(run)) ?? matches[0],
      );
    }
  }
  return words.filter(Boolean);
};

const searchQuotedTerm = async (dictionary, text) => {
  const term = extractSearchTerm(text);
  if (!term) return [];
  const {results} = await dictionary.search(term);
  return results.slice(0, SEARCH_RESULT_COUNT);
};

/** Sorted rarest first, since those are the likeliest to need explaining. */
const findSentenceWords = async (dictionary, tokens) => {
  const entryIds = tokens
    .filter(token => token.entryId && !QUESTION_WORDS.has(token.simplified))
    .map(token => token.entryId);
  const words = await dictionary.words([...new Set(entryIds)]);
  return words.sort((a, b) => b.frequencyRank - a.frequencyRank);
};

export const loadEntryDetails = async (dictionary, word) => {
  const entry = await dictionary.entry(word.id);
  return {
    ...word,
    ...entry,
    meanings: entry.senses
      .filter(sense => entry.sensitive || !sense.sensitive)
      .slice(0, MAX_SENSE_COUNT)
      .map(sense => sense.text),
    examples: entry.examplesAreOfParts ? [] : entry.examples,
  };
};

const isFirstOfSpelling = (word, index, words) =>
  words.findIndex(other => other.simplified === word.simplified) === index;

/** `isMentioned` is true for a word that the text asks about, not merely uses. */
const findEntries = async (dictionary, sentence) => {
  const searchResults = await searchQuotedTerm(dictionary, sentence.simplified);
  const mentionedWords = [
    ...searchResults.slice(0, 1),
    ...(await findMentionedWords(dictionary, sentence.simplified)),
  ].map(word => ({...word, isMentioned: true}));
  const words = [
    ...mentionedWords,
    ...searchResults,
    ...(await findSentenceWords(dictionary, sentence.tokens)),
  ]
    .filter(isFirstOfSpelling)
    .slice(0, MAX_ENTRY_COUNT);
  return Promise.all(
    words.map((word, index) =>
      index < DETAILED_ENTRY_COUNT
        ? loadEntryDetails(dictionary, word)
        : {...word, meanings: [word.gloss]},
    ),
  );
};

/** Keeps the start and end of a long text, which bounds the lookup time. */
const createExcerpt = text =>
  text.length > 2 * EXCERPT_PART_LENGTH
    ? `${text.slice(0, EXCERPT_PART_LENGTH)}\n${text.slice(-EXCERPT_PART_LENGTH)}`
    : text;

const findTextReferences = async (dictionary, fullText) => {
  const text = createExcerpt(fullText);
  const [sentence] =
    (await dictionary.annotate([text]).catch(ignoreMissingPack)) ?? [];
  const simplifiedText = sentence?.simplified ?? text;
  return {
    simplifiedText,
    notes: matchGrammarNotes(simplifiedText),
    entries: sentence ? await findEntries(dictionary, sentence) : [],
  };
};

/** Returns the references of the first of `questions` that has any, with its index. */
const findLatestTopic = async (dictionary, questions) => {
  for (const [index, question] of questions.entries()) {
    if (isChineseFollowUp(question)) continue;
    const references = await findTextReferences(dictionary, question);
    if (references.entries.length + references.notes.length > 0) {
      return {index, references};
    }
  }
  return {
    index: questions.length,
    references: {simplifiedText: '', entries: [], notes: []},
  };
};

/**
 * Returns the dictionary `entries` and grammar `notes` for the first of `questions`
 * (newest first) that has any, so "Why?" is grounded like the question before it;
 * `isInherited` is then true. The conversation's `about` word is always included.
 * `previousNote` is the best note of the preceding topic.
 */
export const findReferences = async (dictionary, questions, about) => {
  const topic = await findLatestTopic(dictionary, questions);
  const previousTopic = await findLatestTopic(
    dictionary,
    questions.slice(topic.index + 1),
  );
  const references = about
    ? await findTextReferences(
        dictionary,
        `${topic.references.simplifiedText}\n${about}`,
      )
    : topic.references;
  return {
    ...references,
    previousNote: previousTopic.references.notes[0],
    isInherited: topic.index > 0,
  };
};
