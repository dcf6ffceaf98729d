// A line is `{isVertical, glyphs}`. A glyph is one character,
// `{text, probability, candidates, x, y, size, isAtBoxStart}`: `x` and `y` are its
// center in the deskewed image, and `size` is the thickness of its OCR box.
import {
  computeAngle,
  computeDistance,
  computeMedian,
  interpolatePoint,
  measureBox,
  rotatePoint,
} from '../geometry.js';

const FULL_TURN = 2 * Math.PI;
const MAX_SIZE_RATIO = 1.6;
// A whole character's center is further than this from its box's edge, in glyph sizes.
const BOX_EDGE_MARGIN = 0.15;
// Distances from the outer glyph centers to the outline, in glyph sizes.
const OUTLINE_MAIN_MARGIN = 0.7;
const OUTLINE_CROSS_MARGIN = 0.5;

export const isHanzi = ({text}) => /\p{Script=Han}/u.test(text);

export const joinText = glyphs => glyphs.map(glyph => glyph.text).join('');

export const haveSimilarSize = (first, second) =>
  Math.max(first.size, second.size) <
  MAX_SIZE_RATIO * Math.min(first.size, second.size);

/**
 * Returns the offset between two glyphs in glyph sizes: `main` is signed and
 * follows the writing direction, and `cross` is absolute and perpendicular to it.
 */
export const computeOffset = (from, to, isVertical) => {
  const size = (from.size + to.size) / 2;
  const x = (to.x - from.x) / size;
  const y = (to.y - from.y) / size;
  return isVertical
    ? {main: y, cross: Math.abs(x)}
    : {main: x, cross: Math.abs(y)};
};

/** Returns the equivalent of `angle` that is within π of `referenceAngle`. */
const unwrapAngle = (angle, referenceAngle) =>
  angle - FULL_TURN * Math.round((angle - referenceAngle) / FULL_TURN);

/** Returns the median rotation of `boxes` in radians, weighted by glyph count. */
export const computeSkew = boxes => {
  const angles = boxes.flatMap(({corners, glyphs}) =>
    glyphs.map(() => computeAngle(corners[0], corners[1])),
  );
  return computeMedian(angles.map(angle => unwrapAngle(angle, angles[0]))) ?? 0;
};

const computeCenterLine = ({corners, isVertical}) => {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const {width, height} = measureBox(corners);
  return {
    start: interpolatePoint(topLeft, isVertical ? topRight : bottomLeft, 0.5),
    end: interpolatePoint(bottomRight, isVertical ? bottomLeft : topRight, 0.5),
    size: isVertical ? width : height,
  };
};

export const convertBoxToLine = (box, skew) => {
  const {start, end, size} = computeCenterLine(box);
  const boxLength = computeDistance(start, end);
  return {
    isVertical: box.isVertical,
    glyphs: box.glyphs.map(({position, candidates}) => ({
      ...candidates[0],
      ...rotatePoint(interpolatePoint(start, end, position), -skew),
      size,
      candidates,
      isAtBoxStart: position * boxLength < BOX_EDGE_MARGIN * size,
    })),
  };
};

/** Returns the four corners around a line and its price, in image coordinates. */
export const computeOutline = ({glyphs, priceGlyphs, isVertical}, skew) => {
  const allGlyphs = [...glyphs, ...priceGlyphs];
  // The price under a vertical line is written horizontally, off its axis.
  const axisGlyphs = isVertical ? glyphs : allGlyphs;
  const angle = computeAngle(axisGlyphs[0], axisGlyphs.at(-1));
  const points = allGlyphs.map(glyph => rotatePoint(glyph, -angle));
  const size = computeMedian(glyphs.map(glyph => glyph.size));
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const left = Math.min(...xs) - size * OUTLINE_MAIN_MARGIN;
  const right = Math.max(...xs) + size * OUTLINE_MAIN_MARGIN;
  const top = Math.min(...ys) - size * OUTLINE_CROSS_MARGIN;
  const bottom = Math.max(...ys) + size * OUTLINE_CROSS_MARGIN;
  return [
    {x: left, y: top},
    {x: right, y: top},
    {x: right, y: bottom},
    {x: left, y: bottom},
  ].map(corner => rotatePoint(corner, angle + skew));
};
