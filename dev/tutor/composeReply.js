import {hasHanzi} from '../../core/segmentation/index.js';
import {formatExample} from '../../server/prompts/grammar/index.js';
import {CONVERSATION} from './content.js';
import {composeMoreExamples} from './examples.js';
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
  composeTermComparison,
  composeTranslation,
  composeWordExplanation,
  formatMeasureWords,
} from './wordReplies.js';

const INTENTS = {
  quiz: /\bquiz\b|test me|practi[cs]e|^next\b|考考我|下一题|练习/i,
  examples:
    /\bexamples?\b|^use .* in a sentence|^(one |any |tell me )?more\W*$|^another|例[子句]|造个?句|继续/i,
  simpler:
    /simpl(er|y)|(don['’]?t|do not) (understand|get)|confus|again|简单一?点|不太?(明白|懂)|再(说|解释)一/i,
  reason: /^(but |and |so )?(why|how come)\b|^那?为什么/i,
  similar: /similar|synonym|another word|近义词/i,
  measureWord: /measure word|classifier|量词/i,
  meaning: /\bmean|translat|break|word by word|什么意思|翻译/i,
  previousTopic: /\b(it|that|this|they|them|one|in english|explain)\b/i,
};

const COMPARED_TERMS = /(?<=difference between )\S+ and \S+|\S+ vs\.? \S+/i;
const BARE_TERM =
  /^(?:what is )?([\p{Script=Latin}\d']+(?: [\p{Script=Latin}\d']+)?)\??$/iu;

const hasIntent = ({question}, name) => INTENTS[name].test(question);

const findByPattern = (items, question) =>
  items.find(({pattern}) => new RegExp(pattern, 'i').test(question));

/** Handles a question in which no entry or note was found. Returns null if it cannot. */
const composeLatinScriptReply = context => {
  const lesson = findByPattern(CONVERSATION.lessons, context.question);
  if (lesson) return [lesson.text, ...lesson.examples.map(formatExample)];
  const match = context.question.match(COMPARED_TERMS);
  return match && composeTermComparison(context, match[0]);
};

/** One or two English or pinyin words are looked up; anything else gets the help. */
const composeDefaultReply = context => {
  const searchTerm = context.question.match(BARE_TERM)?.[1];
  const isFollowUp = Object.keys(INTENTS).some(name =>
    hasIntent(context, name),
  );
  if (!searchTerm || isFollowUp) return [context.strings.help];
  return composeTranslation({...context, searchTerm});
};

const composeGrammarReply = context => {
  const {notes, entries, sentence, strings} = context;
  if (notes[0].correction) return composeCorrection(context);
  const explanation = composeGrammarExplanation(context);
  if (hasIntent(context, 'measureWord')) {
    return [
      ...entries.map(entry => formatMeasureWords(entry, strings)),
      ...explanation,
    ];
  }
  if (hasIntent(context, 'meaning') && entries.length > 0 && !sentence) {
    return [...composeWordExplanation(context), ...explanation];
  }
  return explanation;
};

const composeTopicReply = async context => {
  const {notes, sentence, strings} = context;
  if (notes.length > 0) return composeGrammarReply(context);
  if (!sentence) return composeWordExplanation(context);
  const breakdown = await composeBreakdown(context);
  return hasIntent(context, 'meaning')
    ? breakdown
    : [strings.noErrorFound, ...breakdown];
};

const composeFollowUpReply = context => {
  const wantsSimpler = hasIntent(context, 'simpler');
  const wantsReason = hasIntent(context, 'reason');
  if (context.notes.length > 0) {
    if (wantsSimpler) return composeGrammarSummary(context);
    if (wantsReason) return composeReason(context);
  }
  const isOnTopic =
    wantsSimpler || wantsReason || hasIntent(context, 'previousTopic');
  return isOnTopic ? composeTopicReply(context) : composeDefaultReply(context);
};

/** Whether the question asks "why" about words that the previous note explained. */
const isAboutPreviousNote = context => {
  const {entries, previousNote} = context;
  return (
    hasIntent(context, 'reason') &&
    entries.length > 0 &&
    entries.every(entry => previousNote?.text.includes(entry.simplified))
  );
};

/** Returns the reply's paragraphs. Falsy items are omitted by the caller. */
export const composeReply = async context => {
  const {question, notes, entries, searchTerm, isFollowUp} = context;
  const hasOwnNotes = notes.length > 0 && !isFollowUp;

  if (context.isQuizAnswer) return composeQuizResult(context);
  if (hasOwnNotes && notes[0].correction) return composeCorrection(context);
  const smallTalk = findByPattern(CONVERSATION.smallTalk, question);
  if (smallTalk) return [formatExample(smallTalk.response)];
  if (searchTerm && !hasOwnNotes) return composeTranslation(context);
  if (hasIntent(context, 'quiz')) return composeQuizQuestion(context);
  if (!hasOwnNotes && !hasHanzi(question)) {
    const reply = await composeLatinScriptReply(context);
    if (reply) return reply;
  }

  if (notes.length + entries.length === 0) return composeDefaultReply(context);
  if (hasIntent(context, 'similar') && entries.length > 0) {
    return composeSimilarWords(context);
  }
  if (hasIntent(context, 'examples')) return composeMoreExamples(context);
  if (!isFollowUp && isAboutPreviousNote(context)) {
    return composeReason({...context, notes: [context.previousNote]});
  }
  return isFollowUp
    ? composeFollowUpReply(context)
    : composeTopicReply(context);
};
