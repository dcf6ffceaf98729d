import {MAX_ABOUT_LENGTH} from '../../../core/validation/tutor.js';

const MAX_WORD_LENGTH = 8;

export const GENERAL_STARTERS = [
  {title: 'Grammar', twin: '语法', question: 'When do I use 了?'},
  {title: 'Check', twin: '改错', question: 'Is this right? 他比我很高。'},
  {title: 'Compare', twin: '辨析', question: 'How do 的, 得 and 地 differ?'},
  {title: 'Practise', twin: '练习', question: 'Quiz me on measure words'},
];

const isPhrase = word => word.simplified.length > MAX_WORD_LENGTH;

/** Returns the request's `about` for a conversation that starts from `word`. */
export const formatAbout = (word, script) =>
  isPhrase(word)
    ? [...word[script]].slice(0, MAX_ABOUT_LENGTH).join('')
    : `${word[script]} (${word.pinyin})`;

const formatSubject = (word, script) =>
  isPhrase(word) ? 'this' : word[script];

export const createExamplesQuestion = (word, script) =>
  `Give me examples of ${formatSubject(word, script)}`;

export const createWordStarters = (word, script) => {
  const subject = formatSubject(word, script);
  return [
    {title: 'Usage', twin: '用法', question: `How do I use ${subject}?`},
    {
      title: 'Examples',
      twin: '例句',
      question: createExamplesQuestion(word, script),
    },
    {
      title: 'Compare',
      twin: '辨析',
      question: `What is similar to ${subject}?`,
    },
    {title: 'Practise', twin: '练习', question: `Quiz me on ${subject}`},
  ];
};
