// A phone held flat over a table records an arbitrary EXIF orientation.
// `recognizeAll(detections)` recognizes a list of corner lists in one image.
import {interpolatePoint, measureBox} from '../geometry.js';

const CONFIDENT_PROBABILITY = 0.9;
// With this fraction of confident glyphs, the inverted reading is not tried.
const UPRIGHT_CONFIDENT_FRACTION = 0.8;
const MIN_INVERTED_RATIO = 1.5;
const MAX_TEST_CELLS = 8;
const MIN_UPRIGHT_CELL_FRACTION = 0.5;

const getText = glyph => glyph.candidates[0].text;

const isConfident = glyph =>
  glyph.candidates[0].probability > CONFIDENT_PROBABILITY;

const listGlyphs = boxes => boxes.flatMap(box => box.glyphs);

const countConfident = boxes => listGlyphs(boxes).filter(isConfident).length;

/** Reorders `corners` so that their crop is rotated by 180 degrees. */
const invertCorners = corners => [...corners.slice(2), ...corners.slice(0, 2)];

/** Returns `boxes` recognized upside down if that is clearly more confident, else null. */
const findInvertedBoxes = async (boxes, recognizeAll) => {
  const confidentCount = countConfident(boxes);
  if (confidentCount > UPRIGHT_CONFIDENT_FRACTION * listGlyphs(boxes).length) {
    return null;
  }
  const invertedBoxes = await recognizeAll(
    boxes.map(box => invertCorners(box.corners)),
  );
  const isInverted =
    countConfident(invertedBoxes) > MIN_INVERTED_RATIO * confidentCount + 1;
  return isInverted ? invertedBoxes : null;
};

/** Returns the corners of the square around `glyph` in a vertical box. */
const computeCellCorners = (corners, glyph) => {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const {width, height} = measureBox(corners);
  const start = glyph.position - width / height / 2;
  const end = glyph.position + width / height / 2;
  return [
    interpolatePoint(topLeft, bottomLeft, start),
    interpolatePoint(topRight, bottomRight, start),
    interpolatePoint(topRight, bottomRight, end),
    interpolatePoint(topLeft, bottomLeft, end),
  ];
};

/**
 * Distinguishes horizontal text on its side from vertical text, whose characters
 * are also recognized one at a time with no rotation.
 */
const isSideways = async (boxes, recognizeAll) => {
  const verticalBoxes = boxes.filter(box => box.isVertical);
  if (countConfident(verticalBoxes) <= countConfident(boxes) / 2) return false;
  const cells = verticalBoxes
    .flatMap(box => box.glyphs.filter(isConfident).map(glyph => ({box, glyph})))
    .slice(0, MAX_TEST_CELLS);
  const cellBoxes = await recognizeAll(
    cells.map(({box, glyph}) => computeCellCorners(box.corners, glyph)),
  );
  const uprightCells = cells.filter(({glyph}, index) =>
    cellBoxes[index].glyphs.map(getText).includes(getText(glyph)),
  );
  return uprightCells.length < MIN_UPRIGHT_CELL_FRACTION * cells.length;
};

/** Returns the clockwise rotation of the text in `sampleBoxes`: 0, 90, 180 or 270 degrees. */
export const detectRotation = async (sampleBoxes, recognizeAll) => {
  const invertedBoxes = await findInvertedBoxes(sampleBoxes, recognizeAll);
  const degrees = invertedBoxes ? 180 : 0;
  const legibleBoxes = invertedBoxes ?? sampleBoxes;
  return (await isSideways(legibleBoxes, recognizeAll))
    ? degrees + 90
    : degrees;
};
