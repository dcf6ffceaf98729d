import {CONVERSATION} from './content.js';
import {composeMoreExamples, formatQuote, parseExample} from './examples.js';
import {
  composeCorrection,
  composeGrammarExplanation,
  composeGrammarSummary,
  composeReason,
} from './grammarReplies.js';
import {composeQuizQuestion, composeQuizResult} from './quiz.js';
import {
  composeBreakdown,
  composeSimilarWords,
  composeTranslation,
  composeWordExplanation,
  formatMeasureWords,
} from './wordReplies.js';

const INTENTS = {
  quiz: /\bquiz\b|test me|practi[cs]e|^next\b|考考我|下一题|练习/i,
  examples:
    /\bexamples?\b|in a sentence|^(one |any |tell me )?more\W*$|^another|例[子句]|造个?句|继续/i,
  simpler:
    /simpl(er|y)|(don['’]?t|do not) (understand|get)|confus|again|简单一?点|不太?(明白|懂)|再(说|解释)一/i,
  reason: /^(but |and |so )?(why|how come)\b|^那?为什么/i,
  similar: /similar|synonym|another word|近义词/i,
  measureWord: /measure word|classifier|量词/i,
  meaning: /\bmean|translat|break|word by word|什么意思|翻译/i,
  previousTopic: /\b(it|that|this|they|them|one|in english|explain)\b/i,
};

const BARE_TERM =
  /^(?:what is )?([\p{Script=Latin}\d']+(?: [\p{Script=Latin}\d']+)?)\??$/iu;

/** One or two English or pinyin words are looked up; anything else gets the help. */
const composeDefaultReply = context => {
  const searchTerm = context.question.match(BARE_TERM)?.[1];
  return searchTerm
    ? composeTranslation({...context, searchTerm})
    : [context.strings.help];
};

const composeGrammarReply = (context, hasIntent) => {
  const {notes, entries, strings} = context;
  if (notes[0].correction) return composeCorrection(context);
  const measureWordLines = hasIntent('measureWord')
    ? entries.map(entry => formatMeasureWords(entry, strings))
    : [];
  return [...measureWordLines, ...composeGrammarExplanation(context)];
};

const composeTopicReply = async (context, hasIntent) => {
  const {notes, sentence, strings} = context;
  if (notes.length > 0) return composeGrammarReply(context, hasIntent);
  if (!sentence) return composeWordExplanation(context);
  const breakdown = await composeBreakdown(context);
  return hasIntent('meaning')
    ? breakdown
    : [strings.noErrorFound, ...breakdown];
};

const composeFollowUpReply = (context, hasIntent) => {
  const hasNotes = context.notes.length > 0;
  if (hasNotes && hasIntent('simpler')) return composeGrammarSummary(context);
  if (hasNotes && hasIntent('reason')) return composeReason(context);
  const isOnTopic = ['simpler', 'reason', 'previousTopic'].some(hasIntent);
  return isOnTopic
    ? composeTopicReply(context, hasIntent)
    : composeDefaultReply(context);
};

/** Returns the reply's paragraphs. Falsy items are omitted by the caller. */
export const composeReply = async context => {
  const {question, notes, entries, searchTerm} = context;
  const hasIntent = name => INTENTS[name].test(question);

  if (context.isQuizAnswer) return composeQuizResult(context);
  const smallTalk = CONVERSATION.smallTalk.find(({pattern}) =>
    new RegExp(pattern, 'i').test(question),
  );
  if (smallTalk) return [formatQuote(parseExample(smallTalk.response))];

  const hasOwnNotes = notes.length > 0 && !context.isFollowUp;
  if (hasOwnNotes && notes[0].correction) return composeCorrection(context);
  if (searchTerm && !hasOwnNotes) return composeTranslation(context);
  if (hasIntent('quiz')) return composeQuizQuestion(context);
  if (notes.length + entries.length === 0) return composeDefaultReply(context);
  if (hasIntent('similar') && entries.length > 0)
    return composeSimilarWords(context);
  if (hasIntent('examples')) return composeMoreExamples(context);
  if (context.isFollowUp) return composeFollowUpReply(context, hasIntent);
  return composeTopicReply(context, hasIntent);
};
