/**
 * The search index is one table from key to postings. A key's first letter says
 * what it is, and a posting is an entry's frequency rank with a cost (lower is
 * better). The builder stores each key's postings best first.
 */
export const SEARCH_SCHEMA = `
CREATE TABLE search_keys (
  key TEXT PRIMARY KEY,
  postings TEXT NOT NULL
) WITHOUT ROWID;`;

export const MAX_RESULTS = 100;

/** Ends a key that stands for all longer keys. No query can hold it. */
export const COMPLETIONS_MARK = '\u0001';

export const KEY = {
  spelling: spelling => `s${spelling}`,
  /** Headwords with this spelling inside or at their end. */
  inside: spelling => `i${spelling}`,
  pinyin: letters => `p${letters}`,
  /** Senses that are exactly this phrase. */
  meaning: (letters, isVerb) => `m${letters}${isVerb ? ' v' : ''}`,
  /** Senses with this word anywhere. */
  mention: word => `w${word}`,
  /** Words that follow the entry with this rank in the example sentences. */
  successors: rank => `n${rank}`,
  completions: key => key + COMPLETIONS_MARK,
};

// Postings are printable ASCII, since the web's SQLite reads blobs slowly.
const BASE = 90;
const ZERO = 35;
const POSTING_LENGTH = 4;

export const MAX_COST = BASE - 1;
export const MAX_RANK = BASE ** 3 - 1;

export const encodePosting = (rank, cost) =>
  String.fromCharCode(
    ZERO + Math.min(MAX_COST, Math.max(0, Math.round(cost))),
    ZERO + Math.floor(rank / BASE ** 2),
    ZERO + (Math.floor(rank / BASE) % BASE),
    ZERO + (rank % BASE),
  );

const decodeDigit = (text, offset) => text.charCodeAt(offset) - ZERO;

/** Returns the first `limit` postings of `text`. */
export const decodePostings = (text, limit = Infinity) => {
  const end = Math.min(text.length, limit * POSTING_LENGTH);
  const postings = [];
  for (let offset = 0; offset < end; offset += POSTING_LENGTH) {
    postings.push({
      rank:
        decodeDigit(text, offset + 1) * BASE * BASE +
        decodeDigit(text, offset + 2) * BASE +
        decodeDigit(text, offset + 3),
      cost: decodeDigit(text, offset),
    });
  }
  return postings;
};

/** The scale of all costs: ten more for a word that is ten times rarer. */
export const costOfRank = rank => 10 * Math.log10(rank + 30);

/** The rank of the start or end of a clause in successor lists. */
export const BOUNDARY_RANK = 0;
const BOUNDARY_COST = 14;
const UNIGRAM_COST_OFFSET = 13;

/** Returns -10 * log10 of the probability of a word that no successor list predicts, by Zipf's law. */
export const computeUnigramCost = rank =>
  rank === BOUNDARY_RANK
    ? BOUNDARY_COST
    : costOfRank(rank) + UNIGRAM_COST_OFFSET;

export const byCost = (a, b) => a.cost - b.cost;
export const byRank = (a, b) => a.rank - b.rank;
