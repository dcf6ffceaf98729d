import {ASPECT_NOTES} from './aspect.js';
import {correctCommonErrors} from './commonErrors.js';
import {COMPLEMENT_NOTES} from './complements.js';
import {LINKING_NOTES} from './linking.js';
import {SENTENCE_NOTES} from './sentences.js';
import {WORD_CHOICE_NOTES} from './wordChoice.js';

/**
 * Model-written notes. Each is matched by the `words` that it explains, the names
 * of its `topic`, a `pattern` that uses it, or a rule in commonErrors.js.
 * An example is its Chinese, a space and its English.
 */
export const GRAMMAR_NOTES = [
  ...ASPECT_NOTES,
  ...COMPLEMENT_NOTES,
  ...SENTENCE_NOTES,
  ...WORD_CHOICE_NOTES,
  ...LINKING_NOTES,
];

const MAX_NOTE_COUNT = 3;
const WEIGHTS = {error: 5, word: 3, topic: 3, pattern: 1};

// What separates the words that a question asks about, in either language.
const WORD_DELIMITER =
  /[^\p{Script=Han}]+|请问|请?解释一?下?|什么时候用|为什么用|有什么(?:区别|不同|不一样)|的(?:区别|用法|意思)|是什么意思|怎么用|(?<=\p{Script=Han})(?:和|与|跟|还是)(?=\p{Script=Han})/u;
const CHINESE_SENTENCE =
  /\p{Script=Han}(?:[\p{Script=Han}\d，,、]*\p{Script=Han})?[。！？?]?/gu;

const stripTones = text =>
  text
    .normalize('NFD')
    .replace(/\p{M}|(?<=[a-z])[1-5]/giu, '')
    .toLowerCase();

/** Returns the words that `question` asks about: 了 and 过 for "了和过的区别". */
export const extractMentionedWords = question =>
  question
    .split(WORD_DELIMITER)
    .filter(Boolean)
    .flatMap(word =>
      /^[的得地了着过]{2,}$/.test(word) ? [word, ...word] : word,
    );

/** An ASCII "?" after English words, as in "Can I say 我很好?", is not the sentence's. */
export const extractChineseSentences = text =>
  text.replace(/([a-z][^?a-z]*)\?/gi, '$1 ').match(CHINESE_SENTENCE) ?? [];

/**
 * Returns the notes relevant to `question` (in simplified characters), best first.
 * A note whose rule the question breaks has the corrected sentence as `correction`.
 * `isMentioned` is false for a note whose grammar the question merely uses.
 */
export const matchGrammarNotes = question => {
  const text = stripTones(question);
  const mentionedWords = new Set(extractMentionedWords(text));
  const checks = extractChineseSentences(text).map(correctCommonErrors);

  return GRAMMAR_NOTES.map(note => {
    const correction = checks.find(({noteTitles}) =>
      noteTitles.has(note.title),
    )?.corrected;
    const wordCount = note.words.filter(word =>
      mentionedWords.has(word),
    ).length;
    const topicCount = new Set(text.match(new RegExp(note.topic, 'gu'))).size;
    let score = WEIGHTS.word * wordCount + WEIGHTS.topic * topicCount;
    const isMentioned = score > 0;
    if (correction) score += WEIGHTS.error;
    if (note.pattern?.test(text)) score += WEIGHTS.pattern;
    return {...note, correction, isMentioned, score};
  })
    .filter(note => note.score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_NOTE_COUNT);
};

/** Formats an example as the block quote that the app renders as a card. */
export const formatExample = example => `> ${example.replace(' ', '\n> ')}`;

export const formatNote = ({title, text, examples}) =>
  [`**${title}**`, text, ...examples.map(formatExample)].join('\n\n');
