import {formatExample, formatNote} from '../../server/prompts/grammar/index.js';
import {NOTE_SUPPLEMENTS} from './content.js';
import {
  filterUnseenExamples,
  formatQuote,
  listTopicExamples,
} from './examples.js';

const getExplanation = (note, isChinese) =>
  isChinese ? NOTE_SUPPLEMENTS[note.title].chineseText : note.text;

const formatNewExample = context => {
  const examples = listTopicExamples(context);
  const [example = examples[0]] = filterUnseenExamples(
    examples,
    context.replies,
  );
  return formatQuote(example);
};

export const composeGrammarExplanation = ({notes, isChinese}) =>
  notes.flatMap(note =>
    isChinese
      ? [getExplanation(note, isChinese), ...note.examples.map(formatExample)]
      : formatNote(note),
  );

export const composeCorrection = ({notes, isChinese, strings}) => {
  const corrections = new Set(notes.map(note => `> ${note.correction}`));
  return [
    strings.correction,
    ...corrections,
    ...notes.map(note => getExplanation(note, isChinese)),
  ];
};

export const composeReason = context => [
  context.strings.reason,
  ...context.notes.map(note => getExplanation(note, context.isChinese)),
  formatNewExample(context),
];

export const composeGrammarSummary = context => {
  const summaries = context.notes.map(({title}) => {
    const {summary, chineseText} = NOTE_SUPPLEMENTS[title];
    return context.isChinese ? chineseText : summary;
  });
  return [context.strings.summary, ...summaries, formatNewExample(context)];
};
