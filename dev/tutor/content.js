import {readFileSync} from 'node:fs';
import {parse} from 'yaml';

const readYaml = fileName =>
  parse(readFileSync(new URL(fileName, import.meta.url), 'utf8'));

export const NOTE_SUPPLEMENTS = readYaml('noteSupplements.yaml');
export const CONVERSATION = readYaml('conversation.yaml');

export const DISCLOSURE =
  '*No language model is running. This answer was put together from the dictionary and grammar notes.*';

export const ENGLISH_STRINGS = {
  correction: 'Close! Say it like this:',
  noErrorFound:
    'I see none of the common mistakes, though I cannot check everything in a sentence.',
  wordByWord: 'Word by word:',
  moreExamples: 'Here is how it is used:',
  noMoreExamples:
    'I have no more examples of that. Ask me for a quiz, or about another word.',
  examplesOfParts:
    'I have no example of the whole word, but here are its parts in use:',
  summary: 'In short:',
  reason: 'It comes down to this rule:',
  definition: '',
  alternatives: 'Other matches:',
  comparison: 'Here they are side by side.',
  translation: 'You can say:',
  noTranslation:
    'I cannot translate a whole sentence, but these words will help:',
  similarWords: 'These words are close in meaning:',
  noSimilarWords: 'I found no word that is close in meaning.',
  quizQuestion: 'Say this in Chinese:',
  quizCorrect: 'That is it. Well done!',
  quizDifferent: 'Here is one way to say it. There can be others:',
  help: 'I have nothing more on that, but I can explain words and grammar, and check for common mistakes. Try one of these:\n\n- What does 麻烦 mean?\n- How do I say "umbrella"?\n- What is the difference between 会 and 能?\n- Is 我不有钱 correct?',
  formatMeasureWords: (word, measureWords) =>
    `${word} is counted with ${measureWords.join(' or ')}.`,
  formatMostCommon: word => `${word} is the one you will meet most often.`,
};

export const CHINESE_STRINGS = {
  correction: '很接近了，应该这样说：',
  noErrorFound: '我没发现常见的错误，不过我不能检查所有的问题。',
  wordByWord: '我们一个词一个词地看：',
  moreExamples: '请看这些例子：',
  noMoreExamples: '我没有别的例子了，你可以问我别的词。',
  examplesOfParts: '我没有这个词的例子，先看看它的组成部分：',
  summary: '简单地说：',
  reason: '原因是这样的：',
  definition: '词典里是这样解释的：',
  alternatives: '还有这些词：',
  comparison: '我们来比较一下。',
  translation: '可以这样说：',
  noTranslation: '我不能翻译整句话，不过这些词会有帮助：',
  similarWords: '这些词的意思差不多：',
  noSimilarWords: '我没找到意思差不多的词。',
  quizQuestion: '请用中文说这句话：',
  quizCorrect: '完全正确，真棒！',
  quizDifferent: '说法不止一种，可以这样说：',
  help: '这个问题我回答不了。你可以问我词语和语法，也可以让我检查句子。',
  formatMeasureWords: (word, measureWords) =>
    `“${word}”的量词是“${measureWords.join('”或“')}”。`,
  formatMostCommon: word => `其中“${word}”最常用。`,
};
