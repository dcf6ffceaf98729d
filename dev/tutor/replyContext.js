import {hasHanzi} from '../../core/segmentation/index.js';
import {isChineseFollowUp} from '../../core/tutor/followUps.js';
import {isWrittenInChinese} from '../../core/tutor/language.js';
import {extractChineseSentences} from '../../server/prompts/grammar/index.js';
import {
  extractSearchTerm,
  findReferences,
} from '../../server/tutor/references.js';
import {CHINESE_STRINGS, CONVERSATION, ENGLISH_STRINGS} from './content.js';
import {extractQuizPrompt} from './quiz.js';

const MAX_NOTE_COUNT = 2;
const MAX_ENTRY_COUNT = 3;
const MIN_SENTENCE_LENGTH = 3;

const DEFINED_WORD = /^\*\*.+\)(?= means:)/gm;
const SKIPS_QUIZ_QUESTION =
  /^(i )?(don['’]?t|do not) know|no idea|give up|^skip|(the|show) answer/i;
const ASKS_ABOUT_WORDS =
  /区别|區別|不同|怎[么麼][用说說]|用法|解[释釋]|量[词詞]|什[么麼][时時]候用|例[子句]|造句|近[义義][词詞]|考考我/;
const QUESTION_WORDING =
  /^(请问|请?翻译|请?检查)|(这样说|这句话)?(对吗|对不对|是?什么意思)[？?]?$/g;

/** Whether `question` answers a quiz question that `previousReply` asked. */
const isQuizAnswer = (question, previousReply) => {
  if (!extractQuizPrompt(previousReply)) return false;
  if (SKIPS_QUIZ_QUESTION.test(question)) return true;
  return (
    isWrittenInChinese(question) &&
    !isChineseFollowUp(question) &&
    !ASKS_ABOUT_WORDS.test(question)
  );
};

/**
 * Returns the texts that define the topic, newest first. Quiz answers are skipped, an
 * English lookup is replaced by the words that it found, and a lesson ends the list.
 */
const listTopicQuestions = (questions, replies) => {
  const texts = [];
  for (const [index, question] of questions.entries()) {
    if (isQuizAnswer(question, replies[index])) continue;
    const reply = replies[index - 1] ?? '';
    if (CONVERSATION.lessons.some(({text}) => reply.startsWith(text))) break;
    const definedWords = reply.match(DEFINED_WORD);
    const isEnglishLookup = definedWords && !hasHanzi(question);
    texts.push(
      isEnglishLookup ? definedWords.join(' ').replaceAll('*', '') : question,
    );
  }
  return texts;
};

/** Prefers violated rules, then one note for each word that the question mentions. */
const selectNotes = notes => {
  const violatedNotes = notes.filter(note => note.correction);
  if (violatedNotes.length > 0) return violatedNotes;
  const mentionedNotes = notes.filter(
    note => note.isMentioned && note.score > notes[0].score / 2,
  );
  if (mentionedNotes.length <= MAX_NOTE_COUNT) return mentionedNotes;
  return mentionedNotes.filter(
    (note, index) =>
      mentionedNotes.findIndex(other => other.words[0] === note.words[0]) ===
      index,
  );
};

/** The note on 得 (de) does not explain 得 (děi). */
const isSecondaryReading = entry =>
  entry?.isMentioned &&
  entry.otherReadings.some(other => other.frequencyRank < entry.frequencyRank);

/** Returns the longest Chinese text in the question that is not a single entry. */
const findSentence = ({simplifiedText, entries}) =>
  extractChineseSentences(simplifiedText)
    .filter(text => !ASKS_ABOUT_WORDS.test(text))
    .map(text => text.replace(QUESTION_WORDING, ''))
    .filter(text => {
      const hanzi = text.replace(/\P{Script=Han}/gu, '');
      return (
        hanzi.length >= MIN_SENTENCE_LENGTH &&
        !entries.some(entry => entry.simplified === hanzi)
      );
    })
    .sort((a, b) => b.length - a.length)[0];

/** Returns what a reply is composed from. `questions` and `replies` are newest first. */
export const buildReplyContext = async (
  dictionary,
  {about, questions, replies},
) => {
  const [{simplified: question}] = await dictionary.annotate([questions[0]]);
  const topicQuestions = listTopicQuestions(questions, replies);
  const [topicQuestion = ''] = topicQuestions;
  const hasOtherTopic =
    hasHanzi(topicQuestion) &&
    !topicQuestion.includes(about?.split(' ')[0]) &&
    !isChineseFollowUp(topicQuestion);
  const references = await findReferences(
    dictionary,
    topicQuestions,
    hasOtherTopic ? undefined : about,
  );
  const mentionedEntries = references.entries.filter(
    entry => entry.isMentioned,
  );
  const entries =
    mentionedEntries.length > 0
      ? mentionedEntries
      : references.entries.slice(0, 1);
  const isChinese = isWrittenInChinese(topicQuestion);

  return {
    dictionary,
    question,
    replies,
    isChinese,
    strings: isChinese ? CHINESE_STRINGS : ENGLISH_STRINGS,
    isQuizAnswer: isQuizAnswer(questions[0], replies[0]),
    isFollowUp: references.isInherited,
    searchTerm: extractSearchTerm(question),
    sentence: findSentence(references),
    notes:
      about && isSecondaryReading(entries[0])
        ? []
        : selectNotes(references.notes),
    usedNotes: references.notes.filter(note => !note.isMentioned),
    previousNote: references.previousNote,
    entries: entries.slice(0, MAX_ENTRY_COUNT),
  };
};
