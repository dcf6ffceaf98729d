import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {openTestDictionary} from '../../../test/support/dictionary.js';
import {rotatePoint} from '../geometry.js';
import {layOutLines} from './index.js';

const GLYPH_SIZE = 40;
const PROPERTY_OPTIONS = {seed: 6, numRuns: 60};
const dictionary = await openTestDictionary();

/** Returns a horizontal OCR box whose top left is at `x`, `y` in glyph sizes. */
const createBox = (text, x = 0, y = 0, probability = 1) => ({
  isVertical: false,
  corners: [
    [x, y],
    [x + text.length, y],
    [x + text.length, y + 1],
    [x, y + 1],
  ].map(corner => ({x: corner[0] * GLYPH_SIZE, y: corner[1] * GLYPH_SIZE})),
  glyphs: [...text].map((character, index) => ({
    position: (index + 0.5) / text.length,
    candidates: [{text: character, probability}],
  })),
});

const layOutSources = async boxes =>
  (await layOutLines(boxes, dictionary)).map(line => line.source);

const EXPECTED_PRICES = {
  火锅18元: '18 yuan',
  '火锅￥18.5': '¥18.5',
  '火锅 NT$180': 'NT$180',
  '火锅68元/位': '68 yuan a person',
  '火锅3元/个': '3 yuan each',
  '火锅38/58元': '38/58 yuan',
  火锅88元起: 'from 88 yuan',
  '火锅......18元': '18 yuan',
  出口3: null,
  电话13800138000: null,
};

for (const [text, expectedPrice] of Object.entries(EXPECTED_PRICES)) {
  test(`the price of "${text}" is ${expectedPrice}`, async () => {
    const [line] = await layOutLines([createBox(text)], dictionary);
    assert.equal(line.price, expectedPrice);
  });
}

test('splits a box that crosses the gutter between two dishes', async () => {
  const boxes = [
    createBox('牛肉面18元   火锅68元'),
    createBox('酸辣汤12元   绿茶10元', 0, 2),
  ];
  assert.deepEqual(await layOutSources(boxes), [
    '牛肉面 18元',
    '酸辣汤 12元',
    '火锅 68元',
    '绿茶 10元',
  ]);
});

test('drops a digit recognized from the edge of the preceding hanzi', async () => {
  const priceBox = createBox('18元', 3);
  priceBox.glyphs.unshift({
    position: 0.02,
    candidates: [{text: '1', probability: 0.75}],
  });
  const boxes = [createBox('牛肉面'), priceBox];
  assert.deepEqual(await layOutSources(boxes), ['牛肉面 18元']);
});

test('does not parse the minutes of a time as a price', async () => {
  const boxes = [createBox('上午9:30'), createBox('下午5:30', 0, 2)];
  assert.deepEqual(await layOutSources(boxes), ['上午9:30', '下午5:30']);
});

test('keeps a price that has no dish', async () => {
  assert.deepEqual(await layOutSources([createBox('20元')]), ['20元']);
});

test('drops a single hanzi of low probability', async () => {
  assert.deepEqual(await layOutSources([createBox('口', 0, 0, 0.7)]), []);
});

test('emits a character once when two boxes overlap on it', async () => {
  const boxes = [createBox('今天学'), createBox('学生喝茶', 2)];
  assert.deepEqual(await layOutSources(boxes), ['今天学生喝茶']);
});

test('prefers a close second candidate that completes a word', async () => {
  const box = createBox('火蜗', 0, 0, 0.55);
  box.glyphs[1].candidates.push({text: '锅', probability: 0.4});
  assert.deepEqual(await layOutSources([box]), ['火锅']);
});

const MENU_BOXES = [
  createBox('牛肉面'),
  createBox('18', 6),
  createBox('酸辣汤', 0, 2),
  createBox('12', 6, 2),
  createBox('火锅', 12),
  createBox('68', 18),
];
const MENU_SOURCES = ['牛肉面 18', '酸辣汤 12', '火锅 68'];

test('the result is independent of the order of the boxes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(MENU_BOXES, {minLength: MENU_BOXES.length}),
      async boxes => assert.deepEqual(await layOutSources(boxes), MENU_SOURCES),
    ),
    PROPERTY_OPTIONS,
  ));

test('the result is independent of skew', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({min: -180, max: 180}), async degrees => {
      const radians = (degrees * Math.PI) / 180;
      const boxes = MENU_BOXES.map(box => ({
        ...box,
        corners: box.corners.map(corner => rotatePoint(corner, radians)),
      }));
      assert.deepEqual(await layOutSources(boxes), MENU_SOURCES);
    }),
    PROPERTY_OPTIONS,
  ));

test('every line contains a hanzi, for arbitrary boxes', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'火锅元18¥. A'),
    maxLength: 8,
  });
  const boxArbitrary = fc
    .tuple(textArbitrary, fc.nat(12), fc.nat(4))
    .map(args => createBox(...args));
  return fc.assert(
    fc.asyncProperty(fc.array(boxArbitrary), async boxes => {
      for (const line of await layOutLines(boxes, dictionary)) {
        assert.match(line.text, /\p{Script=Han}/u);
      }
    }),
    {...PROPERTY_OPTIONS, numRuns: 300},
  );
});
