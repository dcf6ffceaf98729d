import {
  ALL_EXAMPLES,
  filterUnseenExamples,
  formatQuote,
  listTopicExamples,
} from './examples.js';

const QUIZ_PROMPT =
  /(?:Say this in Chinese:|请用中文说这句话：)\n\n\*\*(.+)\*\*/;

const extractHanzi = text => text.replace(/\P{Script=Han}/gu, '');

/** Returns the English sentence that `reply` asked for, or undefined. */
export const extractQuizPrompt = (reply = '') => reply.match(QUIZ_PROMPT)?.[1];

export const composeQuizQuestion = context => {
  const {replies, strings} = context;
  const topicExamples = listTopicExamples(context);
  const askedPrompts = replies.map(extractQuizPrompt);
  const {english} = [
    ...filterUnseenExamples(topicExamples, replies),
    ...topicExamples,
    ...ALL_EXAMPLES,
  ].find(example => !askedPrompts.includes(example.english));
  return [strings.quizQuestion, `**${english}**`];
};

/** Grades `context.question` against the open quiz question, then asks the next. */
export const composeQuizResult = context => {
  const {question, replies, strings} = context;
  const prompt = extractQuizPrompt(replies[0]);
  const expected = [...listTopicExamples(context), ...ALL_EXAMPLES].find(
    ({english}) => english === prompt,
  );
  if (!expected) return composeQuizQuestion(context);
  const isCorrect = extractHanzi(question) === extractHanzi(expected.chinese);
  return [
    isCorrect ? strings.quizCorrect : strings.quizDifferent,
    formatQuote(expected),
    ...composeQuizQuestion(context),
  ];
};
