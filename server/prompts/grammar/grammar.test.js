import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Converter} from 'opencc-js';
import {QUESTIONS} from '../../../bench/tutor/questions.js';
import {parseReply} from '../../../core/tutor/replyBlocks.js';
import {formatNote, GRAMMAR_NOTES, matchGrammarNotes} from './index.js';

const convertToSimplified = Converter({from: 'tw', to: 'cn'});
const matchTitles = text =>
  matchGrammarNotes(convertToSimplified(text)).map(note => note.title);

test('each benchmark question matches its expected note', () => {
  const unmatched = QUESTIONS.filter(
    row => row.kind !== 'follow-up' && row.expectedNote,
  ).filter(row => !matchTitles(row.question).includes(row.expectedNote));
  assert.deepEqual(unmatched, []);
});

for (const text of [
  '过',
  '“过”怎么用？',
  'what is guò',
  'GUO4?',
  '了和过的区别',
  '过 or 了',
]) {
  test(`"${text}" matches the note on 过`, () => {
    assert.ok(matchTitles(text).includes('过 for experience'));
  });
}

test('particles typed without separators are matched individually', () => {
  assert.equal(matchTitles('的得地')[0], '的, 得 and 地');
});

for (const text of [
  'Hello, how are you?',
  'Any more?',
  'Can you tell me more about it?',
  'What does 火锅 mean?',
  '谢谢你',
  '我的书',
]) {
  test(`"${text}" matches no note`, () =>
    assert.deepEqual(matchTitles(text), []));
}

test('every example of a note renders as a translated sentence', () => {
  for (const note of GRAMMAR_NOTES) {
    const blocks = parseReply(formatNote(note)).filter(
      block => block.translation,
    );
    assert.equal(blocks.length, note.examples.length, note.title);
  }
});
