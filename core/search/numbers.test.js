import assert from 'node:assert/strict';
import {test} from 'node:test';
import {toChineseNumeral} from './numbers.js';

const NUMERALS = [
  ['0', '零'],
  ['2', '二'],
  ['15', '十五'],
  ['101', '一百零一'],
  ['2000', '两千'],
  ['1,000,000', '一百万'],
  ['3.14', '三点一四'],
  ['2nd', '第二'],
  ['twenty-one', '二十一'],
  ['two hundred and five', '两百零五'],
  ['three hundred thousand', '三十万'],
  ['two', null],
  ['one way', null],
  ['one two', null],
  ['twenty twelve', null],
  ['007', null],
  ['1234567890123', null],
];

for (const [query, expected] of NUMERALS) {
  test(`toChineseNumeral("${query}") returns ${expected}`, () => {
    assert.equal(toChineseNumeral(query), expected);
  });
}
