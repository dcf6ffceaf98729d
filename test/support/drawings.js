import {resampleStroke} from '../../core/handwriting/index.js';
import {GLYPH_SIZE} from '../../core/pack/strokes.js';

const POINT_COUNT = 12;
const CHARACTER_DISTORTION = {
  maxRadians: 0.14,
  maxShear: 0.15,
  maxScaleChange: 0.25,
  maxOffset: 100,
};
const STROKE_DISTORTION = {
  maxRadians: 0.2,
  maxShear: 0.1,
  maxScaleChange: 0.25,
  maxOffset: 50,
};
const MAX_POINT_OFFSET = 10;

export const readMedians = async (dictionary, character) => {
  const {strokes} = await dictionary.getCharacter(character);
  return strokes.map(stroke => stroke.median);
};

/** Returns a function that yields a uniform number from `-limit` to `limit`. */
const createSampler = random => limit => (random() * 2 - 1) * limit;

const createTransform = ([centerX, centerY], limits, sample) => {
  const angle = sample(limits.maxRadians);
  const shear = sample(limits.maxShear);
  const scaleX = 1 + sample(limits.maxScaleChange);
  const scaleY = 1 + sample(limits.maxScaleChange);
  const targetX = centerX + sample(limits.maxOffset);
  const targetY = centerY + sample(limits.maxOffset);
  return point => {
    const y = (point[1] - centerY) * scaleY;
    const x = (point[0] - centerX) * scaleX + shear * y;
    return [
      targetX + x * Math.cos(angle) - y * Math.sin(angle),
      targetY + x * Math.sin(angle) + y * Math.cos(angle),
    ];
  };
};

/** Returns `medians` with a random affine transform per stroke and overall, and jitter per point. */
export const distortDrawing = (medians, random) => {
  const sample = createSampler(random);
  const center = [GLYPH_SIZE / 2, GLYPH_SIZE / 2];
  const transformCharacter = createTransform(
    center,
    CHARACTER_DISTORTION,
    sample,
  );
  return medians.map(median => {
    const points = resampleStroke(median, POINT_COUNT);
    return points
      .map(createTransform(points[POINT_COUNT / 2], STROKE_DISTORTION, sample))
      .map(([x, y]) => [
        x + sample(MAX_POINT_OFFSET),
        y + sample(MAX_POINT_OFFSET),
      ])
      .map(transformCharacter);
  });
};

const pickIndex = (count, random) => Math.floor(random() * count);

export const swapTwoStrokes = (drawing, random) => {
  const firstIndex = pickIndex(drawing.length, random);
  const secondIndex =
    (firstIndex + 1 + pickIndex(drawing.length - 1, random)) % drawing.length;
  return drawing
    .with(firstIndex, drawing[secondIndex])
    .with(secondIndex, drawing[firstIndex]);
};

export const removeStroke = (drawing, random) =>
  drawing.toSpliced(pickIndex(drawing.length, random), 1);

export const splitStroke = (drawing, random) => {
  const index = pickIndex(drawing.length, random);
  const stroke = drawing[index];
  const middleIndex = Math.floor(stroke.length / 2);
  return drawing.toSpliced(
    index,
    1,
    stroke.slice(0, middleIndex + 1),
    stroke.slice(middleIndex),
  );
};

export const joinTwoStrokes = (drawing, random) => {
  const index = pickIndex(drawing.length - 1, random);
  return drawing.toSpliced(index, 2, drawing.slice(index, index + 2).flat());
};
