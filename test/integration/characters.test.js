import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {createRandom} from '../../dev/createRandom.js';
import {openTestDictionary} from '../support/dictionary.js';
import {
  distortDrawing,
  joinTwoStrokes,
  readMedians,
  removeStroke,
  splitStroke,
} from '../support/drawings.js';

const SEED = 20_270_109;
const dictionary = await openTestDictionary();

describe('getCharacter', () => {
  for (const [character, expectedCount] of Object.entries({
    一: 1,
    好: 6,
    锅: 12,
    愛: 13,
  })) {
    test(`returns ${expectedCount} strokes for ${character}`, async () => {
      assert.equal(
        (await readMedians(dictionary, character)).length,
        expectedCount,
      );
    });
  }

  test('orders the strokes of 三 from top to bottom', async () => {
    const [top, middle, bottom] = (await readMedians(dictionary, '三')).map(
      ([[, y]]) => y,
    );
    assert.ok(top < middle && middle < bottom);
  });

  const EXPECTED_COMPONENTS = {
    好: '女子',
    谢: '讠射',
    林: '木',
    学: '⺍冖子',
    水: '',
    一: '',
  };
  for (const [character, expected] of Object.entries(EXPECTED_COMPONENTS)) {
    test(`decomposes ${character} into "${expected}"`, async () => {
      const {components} = await dictionary.getCharacter(character);
      assert.equal(components.map(part => part.character).join(''), expected);
    });
  }

  test('names a bound component', async () => {
    const {components} = await dictionary.getCharacter('河');
    assert.equal(components[0].name, 'water');
  });

  test('lists the most frequent reading first', async () => {
    const {readings} = await dictionary.getCharacter('好');
    assert.deepEqual(
      readings.map(word => word.pinyin),
      ['hǎo', 'hào'],
    );
  });

  test('returns empty lists for a character outside the pack', async () => {
    assert.deepEqual(await dictionary.getCharacter('𪚥'), {
      strokes: [],
      components: [],
      readings: [],
    });
  });
});

describe('recognizeDrawing', () => {
  const VARIATIONS = {
    'distortion only': drawing => drawing,
    'reversed stroke order': drawing => drawing.toReversed(),
    'a stroke drawn backwards': drawing =>
      drawing.with(0, drawing[0].toReversed()),
    'a missing stroke': removeStroke,
    'a split stroke': splitStroke,
    'two joined strokes': joinTwoStrokes,
  };
  for (const [name, applyVariation] of Object.entries(VARIATIONS)) {
    test(`ranks the character in the top five with ${name}`, async () => {
      const random = createRandom(SEED);
      for (const character of '谢想猫锅愛') {
        const drawing = distortDrawing(
          await readMedians(dictionary, character),
          random,
        );
        const candidates = await dictionary.recognizeDrawing(
          applyVariation(drawing, random),
        );
        assert.ok(
          candidates.slice(0, 5).includes(character),
          `expected ${character}, got ${candidates}`,
        );
      }
    });
  }

  test('ranks 一 first for a horizontal line', async () => {
    const [best] = await dictionary.recognizeDrawing([
      [
        [10, 50],
        [200, 50],
      ],
    ]);
    assert.equal(best, '一');
  });

  test('returns no candidates for an empty drawing', async () => {
    assert.deepEqual(await dictionary.recognizeDrawing([]), []);
  });

  test('ranks the same character first at any position and scale', async () => {
    const medians = await readMedians(dictionary, '我');
    const property = fc.asyncProperty(
      fc.integer({min: -500, max: 500}),
      fc.double({min: 0.05, max: 3, noNaN: true}),
      async (offset, scale) => {
        const drawing = medians.map(stroke =>
          stroke.map(([x, y]) => [x * scale + offset, y * scale - offset]),
        );
        const [best] = await dictionary.recognizeDrawing(drawing);
        assert.equal(best, '我');
      },
    );
    await fc.assert(property, {seed: SEED, numRuns: 30});
  });

  test('returns candidates for arbitrary strokes, zero-length ones included', async () => {
    const point = fc.tuple(fc.nat(3), fc.nat(300));
    const drawings = fc.array(fc.array(point, {minLength: 1}), {minLength: 1});
    const property = fc.asyncProperty(drawings, async drawing => {
      assert.equal((await dictionary.recognizeDrawing(drawing)).length, 12);
    });
    await fc.assert(property, {seed: SEED, examples: [[[[[5, 5]]]]]});
  });
});
