// Offsets in this file are in glyph sizes.
import {computeDistance, computeMedian, findNearest} from '../geometry.js';
import {computeOffset, haveSimilarSize, isHanzi} from './glyphs.js';

const MIN_GUTTER_OFFSET = 1.8;
const MIN_GUTTER_TO_PITCH_RATIO = 2.2;
const MAX_CROSS_OFFSET = 0.35;
const MAX_OVERLAP = 0.4;
const MAX_JOIN_OFFSET = 1.05;
// From the center of a hanzi to its outermost stroke.
const MAX_STROKE_OFFSET = 0.7;
// Signs letter-space short words, as in "出    口".
const MAX_SPACED_WORD_OFFSET = 4;

const isLeaderGlyph = ({text}) => /^[\s.．·…_—-]$/.test(text);

/** Removes runs of three or more dots or dashes, as between a dish and its price. */
const removeLeaders = glyphs => {
  const pattern = glyphs.map(glyph => (isLeaderGlyph(glyph) ? '.' : 'x'));
  const mask = pattern
    .join('')
    .replace(/\.{3,}/g, run => ' '.repeat(run.length));
  return glyphs.filter((_, index) => mask[index] !== ' ');
};

/** Splits a line whose box crosses a gutter. Evenly letter-spaced text stays whole. */
export const splitAtGutters = line => {
  const glyphs = removeLeaders(line.glyphs);
  const pitches = glyphs
    .slice(1)
    .map((glyph, index) => computeDistance(glyphs[index], glyph));
  const medianPitch = computeMedian(pitches);
  const fragments = [];
  for (const [index, glyph] of glyphs.entries()) {
    const maxPitch = Math.max(
      MIN_GUTTER_OFFSET * glyph.size,
      MIN_GUTTER_TO_PITCH_RATIO * medianPitch,
    );
    if (index === 0 || pitches[index - 1] > maxPitch) {
      fragments.push({...line, glyphs: []});
    }
    fragments.at(-1).glyphs.push(glyph);
  }
  return fragments;
};

/** If overlapping boxes both contain one character, keeps its likelier glyph. */
const concatenateGlyphs = (first, second, isVertical) => {
  const lastGlyph = first.at(-1);
  const nextGlyph = second[0];
  const offset = computeOffset(lastGlyph, nextGlyph, isVertical).main;
  // A box that starts on the last stroke of a hanzi often recognizes it as "1".
  const isStrokeOfHanzi =
    isHanzi(lastGlyph) &&
    !isHanzi(nextGlyph) &&
    nextGlyph.isAtBoxStart &&
    offset < MAX_STROKE_OFFSET;
  if (isStrokeOfHanzi) return [...first, ...second.slice(1)];

  const minOffset = isHanzi(lastGlyph) && isHanzi(nextGlyph) ? 0.4 : 0.15;
  if (offset > minOffset) {
    return [...first, ...second];
  }
  return lastGlyph.probability > nextGlyph.probability
    ? [...first, ...second.slice(1)]
    : [...first.slice(0, -1), ...second];
};

/** Returns the offset from `line` to `fragment`, or Infinity if it is no continuation. */
const computeJoinOffset = (line, fragment, isWord) => {
  const lastGlyph = line.glyphs.at(-1);
  const nextGlyph = fragment.glyphs[0];
  const {main, cross} = computeOffset(lastGlyph, nextGlyph, line.isVertical);
  const isAligned =
    line.isVertical === fragment.isVertical &&
    haveSimilarSize(lastGlyph, nextGlyph) &&
    cross < MAX_CROSS_OFFSET;
  const isDishAfterPrice =
    /\d/.test(lastGlyph.text) &&
    isHanzi(nextGlyph) &&
    fragment.glyphs.length > 1;
  if (!isAligned || isDishAfterPrice) return Infinity;

  const isSpacedWord =
    line.glyphs.length + fragment.glyphs.length === 2 &&
    isWord([lastGlyph, nextGlyph]);
  const maxOffset = isSpacedWord ? MAX_SPACED_WORD_OFFSET : MAX_JOIN_OFFSET;
  return main > -MAX_OVERLAP && main < maxOffset ? main : Infinity;
};

/** Lists the glyph pairs that `joinFragments` can pass to `isWord`. */
export const listIsolatedPairs = fragments => {
  const isolatedGlyphs = fragments
    .filter(fragment => fragment.glyphs.length === 1)
    .map(fragment => fragment.glyphs[0]);
  const maxOffset = MAX_SPACED_WORD_OFFSET + 1;
  return isolatedGlyphs.flatMap(first =>
    isolatedGlyphs
      .filter(second => computeDistance(first, second) < maxOffset * first.size)
      .map(second => [first, second]),
  );
};

const getStartCoordinate = ({isVertical, glyphs}) =>
  isVertical ? glyphs[0].y : glyphs[0].x;

/** Joins fragments that continue each other into lines. */
export const joinFragments = (fragments, isWord) => {
  const sortedFragments = fragments.toSorted(
    (a, b) => getStartCoordinate(a) - getStartCoordinate(b),
  );
  const lines = [];
  for (const fragment of sortedFragments) {
    const line = findNearest(lines, candidate =>
      computeJoinOffset(candidate, fragment, isWord),
    );
    if (line) {
      line.glyphs = concatenateGlyphs(
        line.glyphs,
        fragment.glyphs,
        line.isVertical,
      );
    } else {
      lines.push({...fragment});
    }
  }
  return lines;
};
