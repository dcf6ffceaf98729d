import {ASPECT_NOTES} from './aspect.js';
import {COMPLEMENT_NOTES} from './complements.js';
import {LINKING_NOTES} from './linking.js';
import {SENTENCE_NOTES} from './sentences.js';
import {WORD_CHOICE_NOTES} from './wordChoice.js';

/**
 * Model-written notes. Each is found by the `words` that it explains, the names
 * of its `topic`, a `pattern` that uses it, or a `slip` that learners make.
 * An example is its Chinese, a space and its English.
 */
export const GRAMMAR_NOTES = [
  ...ASPECT_NOTES,
  ...COMPLEMENT_NOTES,
  ...SENTENCE_NOTES,
  ...WORD_CHOICE_NOTES,
  ...LINKING_NOTES,
];

const WEIGHTS = {slip: 5, named: 3, topic: 3, pattern: 1};

// What stands between the words that a question asks about, in either language.
const AROUND_NAMED_WORDS =
  /[^\p{Script=Han}]+|请问|请?解释一?下?|什么时候用|为什么用|有什么(?:区别|不同|不一样)|的(?:区别|用法|意思)|是什么意思|怎么用|(?<=\p{Script=Han})(?:和|与|跟|还是)(?=\p{Script=Han})/u;

const withoutTones = text =>
  text
    .normalize('NFD')
    .replace(/\p{M}|(?<=[a-z])[1-5]/giu, '')
    .toLowerCase();

const namedWordsOf = text =>
  new Set(
    text
      .split(AROUND_NAMED_WORDS)
      .flatMap(word =>
        /^[的得地了着过]+$/.test(word) ? [word, ...word] : word,
      ),
  );

/** The notes that bear on a question in simplified characters, best first. */
export const matchGrammarNotes = (question, limit = 3) => {
  const text = withoutTones(question);
  const named = namedWordsOf(text);
  return GRAMMAR_NOTES.map(note => {
    const hasSlip = note.slip?.test(text) ?? false;
    const topics = new Set(text.match(new RegExp(note.topic, 'gu')));
    const score =
      WEIGHTS.slip * hasSlip +
      WEIGHTS.named * note.words.filter(word => named.has(word)).length +
      WEIGHTS.topic * topics.size +
      WEIGHTS.pattern * (note.pattern?.test(text) ?? false);
    return {...note, hasSlip, score};
  })
    .filter(note => note.score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, limit);
};

/** A note as Markdown, with its examples in the form that the app shows as cards. */
export const formatNote = ({title, text, examples}) =>
  [
    `**${title}**`,
    text,
    ...examples.map(example => `> ${example.replace(' ', '\n> ')}`),
  ].join('\n\n');
