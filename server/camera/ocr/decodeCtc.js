const BLANK_INDEX = 0;
const MIN_CANDIDATE_PROBABILITY = 0.002;
const MAX_CANDIDATES = 5;
// The probability of an unclear character is spread over many classes, so the
// blank can be the likeliest class at a step that still holds a character.
const MAX_BLANK_PROBABILITY = 0.85;

/** Returns one step's non-blank classes, likeliest first; none if the step is blank. */
const findCandidates = probabilities => {
  if (probabilities[BLANK_INDEX] > MAX_BLANK_PROBABILITY) return [];
  const candidates = [];
  for (let classIndex = 1; classIndex < probabilities.length; classIndex++) {
    const probability = probabilities[classIndex];
    if (probability >= MIN_CANDIDATE_PROBABILITY) {
      candidates.push({classIndex, probability});
    }
  }
  return candidates
    .sort((a, b) => b.probability - a.probability)
    .slice(0, MAX_CANDIDATES);
};

/** Collapses consecutive steps of one class, keeping the most confident step's candidates. */
const collapseRuns = steps => {
  const runs = [];
  for (const [stepIndex, candidates] of steps.entries()) {
    if (candidates.length === 0) continue;
    const previousClassIndex = steps[stepIndex - 1]?.[0]?.classIndex;
    if (candidates[0].classIndex !== previousClassIndex) {
      runs.push({startIndex: stepIndex, endIndex: stepIndex + 1, candidates});
      continue;
    }
    const run = runs.at(-1);
    run.endIndex = stepIndex + 1;
    if (candidates[0].probability > run.candidates[0].probability) {
      run.candidates = candidates;
    }
  }
  return runs;
};

/**
 * Greedy CTC decoding of a `[1, stepCount, classCount]` tensor into
 * `[{position, candidates: [{text, probability}]}]`, with `position` from 0 to 1
 * along the line. The library's decoder discards both. The classes are the
 * blank, then `characters`, then a space.
 */
export const decodeCtc = ({data, dims}, characters) => {
  const [, stepCount, classCount] = dims;
  const expectedClassCount = characters.length + 2;
  if (classCount !== expectedClassCount) {
    throw new Error(
      `The recognition model has ${classCount} classes, expected ${expectedClassCount} from its character list`,
    );
  }
  const steps = Array.from({length: stepCount}, (_, stepIndex) => {
    const offset = stepIndex * classCount;
    return findCandidates(data.subarray(offset, offset + classCount));
  });
  return collapseRuns(steps).map(({startIndex, endIndex, candidates}) => ({
    position: (startIndex + endIndex) / 2 / stepCount,
    candidates: candidates.map(({classIndex, probability}) => ({
      text: characters[classIndex - 1] ?? ' ',
      probability,
    })),
  }));
};
