import {
  HISTOGRAM_LENGTH,
  POINTS_PER_STROKE,
  VALUES_PER_STROKE,
  countStrokes,
} from './features.js';

// Costs are in feature units, where the drawing's side is MAX_FEATURE_VALUE.
const UNMATCHED_STROKE_COST = 14;
const MAX_PAIR_COST = 2 * UNMATCHED_STROKE_COST;
const REVERSED_STROKE_COST = 5;
const SHAPE_WEIGHT = 1.5;

/** Returns the squared Euclidean distance between the histograms of two feature vectors. */
export const compareHistograms = (drawn, template) => {
  let distance = 0;
  for (let index = 0; index < HISTOGRAM_LENGTH; index++) {
    const difference = drawn[index] - template[index];
    distance += difference * difference;
  }
  return distance;
};

const splitStrokes = features =>
  Array.from({length: countStrokes(features)}, (_, strokeIndex) => {
    const offset = HISTOGRAM_LENGTH + strokeIndex * VALUES_PER_STROKE;
    return features.subarray(offset, offset + VALUES_PER_STROKE);
  });

/** Returns the distance between the strokes' centres plus the weighted difference in shape. */
const compareStrokes = (drawn, template, {isReversed}) => {
  let sumX = 0;
  let sumY = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < POINTS_PER_STROKE; index++) {
    const drawnIndex = isReversed ? POINTS_PER_STROKE - 1 - index : index;
    const deltaX = drawn[drawnIndex * 2] - template[index * 2];
    const deltaY = drawn[drawnIndex * 2 + 1] - template[index * 2 + 1];
    sumX += deltaX;
    sumY += deltaY;
    sumOfSquares += deltaX * deltaX + deltaY * deltaY;
  }
  const squaredOffset = (sumX * sumX + sumY * sumY) / POINTS_PER_STROKE ** 2;
  const variance = Math.max(
    sumOfSquares / POINTS_PER_STROKE - squaredOffset,
    0,
  );
  return Math.sqrt(squaredOffset) + SHAPE_WEIGHT * Math.sqrt(variance);
};

const FORWARD = {isReversed: false};
const REVERSED = {isReversed: true};

const listStrokePairs = (drawnStrokes, templateStrokes) => {
  const pairs = [];
  drawnStrokes.forEach((drawn, drawnIndex) => {
    templateStrokes.forEach((template, templateIndex) => {
      const cost = Math.min(
        compareStrokes(drawn, template, FORWARD),
        compareStrokes(drawn, template, REVERSED) + REVERSED_STROKE_COST,
      );
      if (cost < MAX_PAIR_COST) {
        pairs.push({drawnIndex, templateIndex, cost});
      }
    });
  });
  return pairs.sort((first, second) => first.cost - second.cost);
};

/**
 * Returns the mean cost per stroke of pairing the strokes of two feature
 * vectors. Pairs are taken greedily, cheapest first, so stroke order is ignored.
 */
export const compareStrokeSets = (drawn, template) => {
  const drawnStrokes = splitStrokes(drawn);
  const templateStrokes = splitStrokes(template);
  const pairedDrawnIndexes = new Set();
  const pairedTemplateIndexes = new Set();
  let totalCost = 0;

  for (const pair of listStrokePairs(drawnStrokes, templateStrokes)) {
    const isAvailable =
      !pairedDrawnIndexes.has(pair.drawnIndex) &&
      !pairedTemplateIndexes.has(pair.templateIndex);
    if (isAvailable) {
      pairedDrawnIndexes.add(pair.drawnIndex);
      pairedTemplateIndexes.add(pair.templateIndex);
      totalCost += pair.cost;
    }
  }

  const strokeCount = drawnStrokes.length + templateStrokes.length;
  const unmatchedCount = strokeCount - 2 * pairedDrawnIndexes.size;
  return (
    (totalCost + unmatchedCount * UNMATCHED_STROKE_COST) / (strokeCount / 2)
  );
};
