import {MAX_EXAMPLES} from '../pack/format.js';
import {splitHeadword} from '../segmentation/index.js';
import {toSentence} from './sentence.js';

const MAX_EXAMPLE_PARTS = 3;

const compareLongestThenRarest = (a, b) =>
  b.simplified.length - a.simplified.length ||
  b.frequencyRank - a.frequencyRank;

/** Returns the words of `row` whose examples are shown when it has none of its own. */
export const selectExampleParts = (row, lookup) =>
  splitHeadword(row, lookup)
    .filter(part => !part.sensitive)
    .sort(compareLongestThenRarest)
    .slice(0, MAX_EXAMPLE_PARTS);

/** Takes each entry's best example, then each one's second best, and so on. */
export const takeInTurns = examples => {
  const counts = new Map();
  const inTurns = examples
    .map(example => {
      const turn = counts.get(example.forEntryId) ?? 0;
      counts.set(example.forEntryId, turn + 1);
      return {...example, turn, tokens: JSON.parse(example.tokens)};
    })
    .sort((a, b) => a.turn - b.turn);
  return inTurns
    .filter(
      ({id}, index) => inTurns.findIndex(other => other.id === id) === index,
    )
    .slice(0, MAX_EXAMPLES);
};

export const toExample = (example, rowsByRank) => {
  const traditional = example.traditional && [...example.traditional];
  const segments = example.tokens.map(token => {
    const entry = rowsByRank.get(token) ?? null;
    const text = entry?.simplified ?? token;
    return {
      text,
      entry,
      traditional: traditional?.splice(0, [...text].length).join(''),
    };
  });
  const {id, en, source, sourceId, forEntryId} = example;
  return {...toSentence(segments), id, en, source, sourceId, forEntryId};
};
