import {MAX_STROKE_COUNT} from '../validation/characters.js';
import {compareHistograms, compareStrokeSets} from './distances.js';
import {decodeFeatures, extractFeatures} from './features.js';

const MAX_EXTRA_STROKES = 2;
// Higher than MAX_EXTRA_STROKES, because fast handwriting joins strokes.
const MAX_MISSING_STROKES = 4;
const SHORTLIST_LENGTH = 80;
const CANDIDATE_COUNT = 12;
const HISTOGRAM_WEIGHT = 0.1;
const FREQUENCY_WEIGHT = 0.25;

const TEMPLATES_SQL = `
  SELECT json_group_array(json_array(character, frequencyRank, features)) AS json
  FROM handwriting_templates WHERE strokeCount = ?`;

const readTemplates = async (connection, strokeCount) => {
  const {json} = await connection.get(TEMPLATES_SQL, [strokeCount]);
  return JSON.parse(json).map(([character, frequencyRank, features]) => ({
    character,
    frequencyRank,
    features: decodeFeatures(features),
  }));
};

/** Returns the templates with the nearest histograms; only these are compared stroke by stroke. */
const selectShortlist = (features, templates) => {
  const distances = templates.map(template =>
    compareHistograms(features, template.features),
  );
  const maxDistance =
    Uint32Array.from(distances).sort()[SHORTLIST_LENGTH - 1] ?? Infinity;
  return templates.filter((_, index) => distances[index] <= maxDistance);
};

const computeCost = (features, template) =>
  compareStrokeSets(features, template.features) +
  HISTOGRAM_WEIGHT * Math.sqrt(compareHistograms(features, template.features)) +
  FREQUENCY_WEIGHT * Math.log(template.frequencyRank);

/**
 * Returns `recognizeDrawing(drawing)`, which resolves to candidate characters,
 * best first. The first call loads the templates, even for an empty `drawing`.
 */
export const createRecognizer = connection => {
  const templatesByStrokeCount = [[]];

  // One query per stroke count, so that loading never blocks the thread for long.
  const loadTemplates = async () => {
    for (let count = 1; count <= MAX_STROKE_COUNT; count++) {
      templatesByStrokeCount[count] ??= await readTemplates(connection, count);
    }
  };

  return async drawing => {
    await loadTemplates();
    if (drawing.length === 0) {
      return [];
    }
    const minCount = Math.max(drawing.length - MAX_EXTRA_STROKES, 1);
    const maxCount = drawing.length + MAX_MISSING_STROKES;
    const templates = templatesByStrokeCount
      .slice(minCount, maxCount + 1)
      .flat();
    const features = extractFeatures(drawing);
    return selectShortlist(features, templates)
      .map(template => ({template, cost: computeCost(features, template)}))
      .sort((first, second) => first.cost - second.cost)
      .slice(0, CANDIDATE_COUNT)
      .map(({template}) => template.character);
  };
};
