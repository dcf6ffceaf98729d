// A point is `[x, y]` with y pointing down, a stroke is an array of points, and
// a drawing is an array of strokes.

const SAMPLES_PER_STROKE = 13;
const MIN_STROKE_WEIGHT = 1e-6;
const STANDARD_DEVIATIONS_PER_SIDE = 4.2;

// Below 1, so that a flat character such as 一 is not stretched into a square.
const OWN_AXIS_WEIGHT = 0.8;

export const measureDistance = ([x1, y1], [x2, y2]) =>
  Math.hypot(x2 - x1, y2 - y1);

export const measureLength = stroke => {
  let length = 0;
  for (let index = 1; index < stroke.length; index++) {
    length += measureDistance(stroke[index - 1], stroke[index]);
  }
  return length;
};

const findPointAtDistance = (stroke, distance) => {
  let remainingDistance = distance;
  for (let index = 1; index < stroke.length; index++) {
    const segmentLength = measureDistance(stroke[index - 1], stroke[index]);
    if (remainingDistance < segmentLength) {
      const [x1, y1] = stroke[index - 1];
      const [x2, y2] = stroke[index];
      const ratio = remainingDistance / segmentLength;
      return [x1 + (x2 - x1) * ratio, y1 + (y2 - y1) * ratio];
    }
    remainingDistance -= segmentLength;
  }
  return stroke[stroke.length - 1];
};

/** Returns `pointCount` points evenly spaced along `stroke`, both ends included. */
export const resampleStroke = (stroke, pointCount) => {
  const spacing = measureLength(stroke) / (pointCount - 1);
  return Array.from({length: pointCount}, (_, index) =>
    findPointAtDistance(stroke, index * spacing),
  );
};

/** Returns the mean and variance on `axis` (0 is x, 1 is y), weighted by stroke length. */
const computeMoments = (strokes, axis) => {
  let totalWeight = 0;
  let sum = 0;
  let sumOfSquares = 0;
  for (const stroke of strokes) {
    const weight = Math.max(measureLength(stroke), MIN_STROKE_WEIGHT);
    for (const point of stroke) {
      totalWeight += weight;
      sum += weight * point[axis];
      sumOfSquares += weight * point[axis] ** 2;
    }
  }
  const mean = sum / totalWeight;
  return {mean, variance: Math.max(sumOfSquares / totalWeight - mean ** 2, 0)};
};

const normalizeCoordinate = (value, ownAxis, otherAxis) => {
  const variance =
    OWN_AXIS_WEIGHT * ownAxis.variance +
    (1 - OWN_AXIS_WEIGHT) * otherAxis.variance;
  if (variance === 0) {
    return 0.5;
  }
  const sideLength = STANDARD_DEVIATIONS_PER_SIDE * Math.sqrt(variance);
  const normalized = 0.5 + (value - ownAxis.mean) / sideLength;
  return Math.min(Math.max(normalized, 0), 1);
};

/**
 * Resamples `drawing` and maps it into the unit square. It scales by moments
 * because one overlong stroke changes them much less than a bounding box.
 */
export const normalizeDrawing = drawing => {
  const strokes = drawing.map(stroke =>
    resampleStroke(stroke, SAMPLES_PER_STROKE),
  );
  const xAxis = computeMoments(strokes, 0);
  const yAxis = computeMoments(strokes, 1);
  return strokes.map(stroke =>
    stroke.map(([x, y]) => [
      normalizeCoordinate(x, xAxis, yAxis),
      normalizeCoordinate(y, yAxis, xAxis),
    ]),
  );
};

/** Returns `stroke` as SVG path data. A single point renders as a dot. */
export const formatSvgPath = stroke => {
  'worklet';
  const points = stroke.map(([x, y]) => `${x} ${y}`);
  return points.length === 0 ? '' : `M${points[0]}L${points.join('L')}`;
};
