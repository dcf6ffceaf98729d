import {MAX_EXAMPLES} from '../pack/format.js';
import {segment} from '../segmentation/index.js';
import {toSentence} from './sentence.js';

/** The words that a headword is made of, rarest first: it says most about the whole. */
export const partsOf = ({simplified}, lookup) => {
  const parts = segment(simplified, spelling =>
    spelling === simplified ? undefined : lookup(spelling),
  )
    .map(({entry}) => entry)
    .filter(entry => entry && !entry.sensitive);
  return [...new Set(parts)].sort((a, b) => b.frequencyRank - a.frequencyRank);
};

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
