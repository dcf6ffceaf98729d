import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isChineseFollowUp, suggestFollowUps} from './followUps.js';

test('an English question has English follow-ups', () => {
  assert.equal(suggestFollowUps('Why?', 'traditional')[0], 'More examples');
});

test("a Chinese question has follow-ups in the user's script", () => {
  assert.equal(suggestFollowUps('为什么？', 'traditional')[0], '再舉幾個例子');
});

for (const script of ['simplified', 'traditional']) {
  test(`every ${script} suggestion is recognized as a follow-up`, () => {
    const suggestions = suggestFollowUps('你好', script);
    assert.deepEqual(suggestions.filter(isChineseFollowUp), suggestions);
  });
}

test('a question with its own topic is not a follow-up', () => {
  assert.equal(isChineseFollowUp('为什么用把？'), false);
});
