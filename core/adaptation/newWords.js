/** How many of the latest new words place the next ones. */
export const PLACEMENT_WORDS = 10;

const STARTING_RANKS = {beginner: 0, intermediate: 1000, advanced: 4000};

// Missing a new word is normal, so it weighs less than having known it.
const PULLS = {known: 4, easy: 2, good: 0, hard: -0.5, again: -1};

const PAGE_SIZE = 100;

/**
 * The frequency rank after which to look for new words. It starts from the
 * self-rated level, then follows the latest first answers, `{rank, answer}`.
 */
export const placementRank = (level, firstAnswers) => {
  if (!firstAnswers.length) {
    return STARTING_RANKS[level] ?? 0;
  }
  const ranks = firstAnswers.map(({rank}) => rank).sort((a, b) => a - b);
  const middle = ranks[Math.floor((ranks.length - 1) / 2)];
  const step = Math.min(30, Math.max(2, middle / 100));
  const pull = firstAnswers.reduce((sum, {answer}) => sum + PULLS[answer], 0);
  return Math.max(0, Math.round(middle + pull * step));
};

const placementOf = async (dictionary, level, firstLogs) => {
  const ids = firstLogs.map(log => log.entryId);
  const words = ids.length ? await dictionary.words(ids) : [];
  const ranks = new Map(words.map(word => [word.id, word.frequencyRank]));
  return placementRank(
    level,
    firstLogs
      .filter(log => ranks.has(log.entryId))
      .map(log => ({
        rank: ranks.get(log.entryId),
        answer: log.kind === 'known' ? 'known' : log.grade,
      })),
  );
};

/**
 * Up to `count` dictionary words to learn next: from the chosen HSK level, then
 * by frequency near the learner's level, then the commoner words passed over.
 * `takenAmong(ids)` gives the set of those that are already starred or studied.
 */
export const pickNewWords = async ({
  dictionary,
  takenAmong,
  count,
  level,
  hskLevel,
  firstLogs,
}) => {
  const picked = new Map();

  const pickFrom = async source => {
    let {afterRank} = source;
    while (picked.size < count) {
      const page = await dictionary.studyWords({
        ...source,
        afterRank,
        limit: PAGE_SIZE,
      });
      const taken = await takenAmong(page.map(word => word.id));
      page
        .filter(word => !taken.has(word.id))
        .forEach(word => picked.set(word.id, word));
      if (page.length < PAGE_SIZE) {
        return;
      }
      afterRank = page.at(-1).frequencyRank;
    }
  };

  if (hskLevel) {
    await pickFrom({hskLevel, afterRank: 0});
  }
  if (picked.size < count) {
    await pickFrom({
      afterRank: await placementOf(dictionary, level, firstLogs),
    });
    await pickFrom({afterRank: 0});
  }
  return [...picked.values()].slice(0, count);
};
