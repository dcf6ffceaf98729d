import {measureDistance, normalizeDrawing, resampleStroke} from './geometry.js';

// The pack stores these features: raise PACK_FORMAT_VERSION when they change.
const GRID_SIZE = 5;
const ORIENTATION_COUNT = 4;
export const HISTOGRAM_LENGTH = GRID_SIZE * GRID_SIZE * ORIENTATION_COUNT;
export const POINTS_PER_STROKE = 5;
export const VALUES_PER_STROKE = POINTS_PER_STROKE * 2;
const MAX_FEATURE_VALUE = 63;

// Few bins of a unit-length histogram exceed this value.
const MAX_BIN_VALUE = 0.4;

const quantizeRatio = ratio =>
  Math.round(Math.min(ratio, 1) * MAX_FEATURE_VALUE);

/** Splits the fractional `position` between its two neighbouring integer indexes. */
const interpolateBins = position => {
  const lowerIndex = Math.floor(position);
  const upperWeight = position - lowerIndex;
  return [
    {index: lowerIndex, weight: 1 - upperWeight},
    {index: lowerIndex + 1, weight: upperWeight},
  ].filter(({weight}) => weight > 0);
};

const addSegment = (histogram, start, end) => {
  const length = measureDistance(start, end);
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]) + Math.PI;
  const columns = interpolateBins(((start[0] + end[0]) / 2) * (GRID_SIZE - 1));
  const rows = interpolateBins(((start[1] + end[1]) / 2) * (GRID_SIZE - 1));
  const orientations = interpolateBins((angle / Math.PI) * ORIENTATION_COUNT);

  for (const row of rows) {
    for (const column of columns) {
      const offset = (row.index * GRID_SIZE + column.index) * ORIENTATION_COUNT;
      for (const orientation of orientations) {
        histogram[offset + (orientation.index % ORIENTATION_COUNT)] +=
          length * row.weight * column.weight * orientation.weight;
      }
    }
  }
};

/** Returns stroke length by grid cell and orientation, whatever the strokes' order or direction. */
const computeHistogram = strokes => {
  const histogram = new Array(HISTOGRAM_LENGTH).fill(0);
  for (const stroke of strokes) {
    for (let index = 1; index < stroke.length; index++) {
      addSegment(histogram, stroke[index - 1], stroke[index]);
    }
  }
  const totalLength = histogram.reduce((sum, length) => sum + length, 0) || 1;
  return histogram.map(length =>
    quantizeRatio(Math.sqrt(length / totalLength) / MAX_BIN_VALUE),
  );
};

/**
 * Returns the feature vector of `drawing`: HISTOGRAM_LENGTH bins, then
 * VALUES_PER_STROKE coordinates per stroke, each from 0 to MAX_FEATURE_VALUE.
 */
export const extractFeatures = drawing => {
  const strokes = normalizeDrawing(drawing);
  const coordinates = strokes.flatMap(stroke =>
    resampleStroke(stroke, POINTS_PER_STROKE).flat(),
  );
  return Uint8Array.from([
    ...computeHistogram(strokes),
    ...coordinates.map(quantizeRatio),
  ]);
};

export const countStrokes = features =>
  (features.length - HISTOGRAM_LENGTH) / VALUES_PER_STROKE;

const FIRST_CHAR_CODE = 48;

/** Encodes `features` as one printable ASCII character per value. */
export const encodeFeatures = features =>
  String.fromCharCode(...features.map(value => value + FIRST_CHAR_CODE));

export const decodeFeatures = text => {
  const features = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    features[index] = text.charCodeAt(index) - FIRST_CHAR_CODE;
  }
  return features;
};
