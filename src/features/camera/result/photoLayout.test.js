import fc from 'fast-check';
import {
  computeBounds,
  computeRotatedRect,
  computeScrollOffset,
} from './photoLayout.js';

const photoSize = {width: 400, height: 800};
const frameHeight = 250;

const createOutline = top => [
  [0.25, top],
  [0.75, top],
  [0.75, top + 0.05],
  [0.25, top + 0.05],
];

test('a vertical outline is a rectangle rotated by 90 degrees', () => {
  const outline = [
    [0.5, 0.25],
    [0.5, 0.75],
    [0.25, 0.75],
    [0.25, 0.25],
  ];
  expect(computeRotatedRect(outline, photoSize)).toEqual({
    width: 400,
    height: 100,
    transform: 'translate(200 200) rotate(90)',
  });
});

test('the selected outline is always inside the frame', () => {
  const topArbitrary = fc
    .integer({min: 1, max: 94})
    .map(percent => percent / 100);
  fc.assert(
    fc.property(fc.array(topArbitrary, {minLength: 1}), tops => {
      const outlines = tops.map(createOutline);
      const offset = computeScrollOffset({
        outlines,
        selectedIndex: 0,
        photoSize,
        frameHeight,
      });
      const {top, height} = computeBounds(outlines[0], photoSize);
      expect(top).toBeGreaterThanOrEqual(offset);
      expect(top + height).toBeLessThanOrEqual(offset + frameHeight);
    }),
    {seed: 6},
  );
});
