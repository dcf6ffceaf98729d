// Closely set vertical lines form a grid, which the detector often boxes as
// rows. The direction that yields more dictionary words is the correct one.
import {computeDistance, findNearest} from '../geometry.js';
import {computeOffset, haveSimilarSize, isHanzi} from './glyphs.js';

// Offsets are in glyph sizes.
const MAX_NEIGHBOR_OFFSET = 1.6;
const MAX_CROSS_OFFSET = 0.4;
const MIN_ROW_OFFSET = 0.4;
// A column continues past one unrecognized character.
const MAX_ROW_OFFSET = 2.6;
const MIN_WORD_COUNT_RATIO = 1.5;

const isNearLine = (glyph, line) =>
  line.glyphs.some(
    other => computeDistance(glyph, other) < MAX_NEIGHBOR_OFFSET * glyph.size,
  );

const hasEndNear = ({glyphs}, line) =>
  isNearLine(glyphs[0], line) || isNearLine(glyphs.at(-1), line);

const areNeighbors = (first, second) =>
  haveSimilarSize(first.glyphs[0], second.glyphs[0]) &&
  (hasEndNear(first, second) || hasEndNear(second, first));

/** Returns the connected components of `lines` under `areNeighbors`. */
const groupIntoBlocks = lines => {
  let blocks = [];
  for (const line of lines) {
    const adjacentBlocks = blocks.filter(block =>
      block.some(other => areNeighbors(other, line)),
    );
    blocks = blocks.filter(block => !adjacentBlocks.includes(block));
    blocks.push([...adjacentBlocks.flat(), line]);
  }
  return blocks;
};

const computeOffsetBelow = (column, glyph) => {
  const {main, cross} = computeOffset(column.glyphs.at(-1), glyph, true);
  const isBelow =
    cross < MAX_CROSS_OFFSET && main > MIN_ROW_OFFSET && main < MAX_ROW_OFFSET;
  return isBelow ? main + cross : Infinity;
};

/** Regroups the glyphs of `block` into vertical lines. */
const buildColumns = block => {
  const glyphs = block
    .flatMap(line => line.glyphs)
    .filter(glyph => glyph.text !== ' ')
    .sort((a, b) => a.y - b.y);
  const columns = [];
  for (const glyph of glyphs) {
    const column = findNearest(columns, candidate =>
      computeOffsetBelow(candidate, glyph),
    );
    if (column) column.glyphs.push(glyph);
    else columns.push({isVertical: true, glyphs: [glyph]});
  }
  return columns;
};

/** Lists adjacent hanzi pairs. Repeats are excluded, since adjacent dishes end alike. */
const listBigrams = lines =>
  lines
    .flatMap(({glyphs}) =>
      glyphs.slice(1).map((glyph, index) => [glyphs[index], glyph]),
    )
    .filter(pair => pair.every(isHanzi) && pair[0].text !== pair[1].text);

const chooseDirection = async (block, lexicon) => {
  const columns = buildColumns(block);
  const rowBigrams = listBigrams(block);
  const columnBigrams = listBigrams(columns);
  const isWord = await lexicon.createWordTest([
    ...rowBigrams,
    ...columnBigrams,
  ]);
  const rowWordCount = rowBigrams.filter(isWord).length;
  const columnWordCount = columnBigrams.filter(isWord).length;
  // One word can occur by chance, which must not override detected rows.
  const chanceWordCount = rowBigrams.length > 0 ? 1 : 0;
  return columnWordCount > MIN_WORD_COUNT_RATIO * rowWordCount + chanceWordCount
    ? columns
    : block;
};

/** Replaces each block of vertical text that was detected as rows by its columns. */
export const transposeGrids = async (lines, lexicon) => {
  const correctedLines = [];
  for (const block of groupIntoBlocks(lines)) {
    correctedLines.push(...(await chooseDirection(block, lexicon)));
  }
  return correctedLines;
};
