import assert from 'node:assert/strict';
import {test} from 'node:test';
import {decodeCtc} from './decodeCtc.js';

// Each step holds the probabilities of the blank, 谢, 你 and the space.
const CHARACTERS = ['谢', '你'];
const BLANK_STEP = [1, 0, 0, 0];
const XIE_STEP = [0, 1, 0, 0];

const decodeSteps = steps =>
  decodeCtc(
    {data: Float32Array.from(steps.flat()), dims: [1, steps.length, 4]},
    CHARACTERS,
  );

const decodeText = steps =>
  decodeSteps(steps)
    .map(glyph => glyph.candidates[0].text)
    .join('');

test('collapses consecutive steps of one class', () => {
  assert.equal(decodeText([XIE_STEP, XIE_STEP]), '谢');
});

test('keeps a repeat that a blank separates', () => {
  assert.equal(decodeText([XIE_STEP, BLANK_STEP, XIE_STEP]), '谢谢');
});

test('keeps a faint character at a step where the blank is likeliest', () => {
  assert.equal(decodeText([[0.6, 0.1, 0.3, 0]]), '你');
});

test('positions a character at the center of its steps', () => {
  const [glyph] = decodeSteps([BLANK_STEP, BLANK_STEP, XIE_STEP, XIE_STEP]);
  assert.equal(glyph.position, 0.75);
});
