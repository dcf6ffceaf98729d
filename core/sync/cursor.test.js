import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isCursorPastCards, LISTS} from './index.js';

for (const [listName, expected] of [
  ['stars', false],
  ['cards', false],
  ['studyDays', true],
  ['reviewLogs', true],
]) {
  test(`isCursorPastCards is ${expected} for a cursor inside ${listName}`, () => {
    const cursor = `0-9000-${LISTS.indexOf(listName)}-2500`;
    assert.equal(isCursorPastCards(cursor), expected);
  });
}

test('isCursorPastCards is false for the initial cursor', () => {
  assert.equal(isCursorPastCards('0'), false);
});
