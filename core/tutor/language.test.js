import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isWrittenInChinese} from './language.js';

for (const text of [
  '你好',
  '“了”怎么用？',
  'hello是什么意思？',
  'How are you 用中文怎么说？',
  '我买了一个iPhone。',
]) {
  test(`"${text}" is written in Chinese`, () =>
    assert.equal(isWrittenInChinese(text), true));
}

for (const text of [
  'Why?',
  'ni hao',
  'Is 我很好 right?',
  '了 vs 过',
  'Quiz me on 把',
  'What does 什么意思 mean?',
]) {
  test(`"${text}" is not written in Chinese`, () =>
    assert.equal(isWrittenInChinese(text), false));
}
