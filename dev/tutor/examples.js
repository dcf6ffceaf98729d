// An example is `{chinese, english}`; `chinese` may contain Markdown bold.
import {GRAMMAR_NOTES} from '../../server/prompts/grammar/index.js';
import {CONVERSATION, NOTE_SUPPLEMENTS} from './content.js';

const EXAMPLES_PER_REPLY = 3;

const parseExample = line => {
  const [, chinese, english] = line.match(/(\S+) (.*)/);
  return {chinese, english};
};

export const formatQuote = ({chinese, english}) => `> ${chinese}\n> ${english}`;

export const listEntryExamples = ({id, examples = []}) =>
  examples.map(({tokens, en}) => ({
    chinese: tokens
      .map(({entryId, simplified}) =>
        entryId === id ? `**${simplified}**` : simplified,
      )
      .join(''),
    english: en,
  }));

const listNoteExamples = note =>
  [...note.examples, ...NOTE_SUPPLEMENTS[note.title].examples].map(
    parseExample,
  );

export const ALL_EXAMPLES = [
  ...GRAMMAR_NOTES.flatMap(listNoteExamples),
  ...CONVERSATION.everydayPhrases.map(parseExample),
];

/** Entry examples are skipped for grammar topics: they may show another sense. */
export const listTopicExamples = ({notes, entries}) =>
  notes.length > 0
    ? notes.flatMap(listNoteExamples)
    : entries.flatMap(listEntryExamples);

export const filterUnseenExamples = (examples, replies) =>
  examples.filter(({english}) => !replies.some(text => text.includes(english)));

const composePartExamples = async ({dictionary, strings}, word) => {
  const entry = await dictionary.entry(word.id);
  const examples = listEntryExamples(entry).slice(0, EXAMPLES_PER_REPLY);
  if (examples.length === 0) return [strings.noMoreExamples];
  return [strings.examplesOfParts, ...examples.map(formatQuote)];
};

export const composeMoreExamples = context => {
  const {entries, replies, strings} = context;
  const topicExamples = listTopicExamples(context);
  if (topicExamples.length === 0)
    return composePartExamples(context, entries[0]);
  const examples = filterUnseenExamples(topicExamples, replies);
  if (examples.length === 0) return [strings.noMoreExamples];
  return [
    strings.moreExamples,
    ...examples.slice(0, EXAMPLES_PER_REPLY).map(formatQuote),
  ];
};
