/** A card asks from the characters, from English, or from sound alone. */
const MODES = ['reading', 'recall', 'listening'];

const SETTLED_INTERVAL_DAYS = 6;

const FEWEST_ANSWERS = 5;
const WEIGHTS = {reading: 4, recall: 1, listening: 1};
const WEAKEST_BONUS = 3;

/**
 * Each mode's `rate`, null until there are enough answers to tell, from tallies of
 * `{mode, answers, correct}`. A mode `isWeakest` only if another does better.
 */
export const strengthsOf = tallies => {
  const strengths = MODES.map(mode => {
    const ofMode = tallies.filter(tally => tally.mode === mode);
    const sum = field =>
      ofMode.reduce((total, tally) => total + tally[field], 0);
    const answers = sum('answers');
    return {
      mode,
      rate: answers >= FEWEST_ANSWERS ? sum('correct') / answers : null,
    };
  });
  const rates = strengths.flatMap(({rate}) => rate ?? []);
  const weakest = strengths.find(
    ({rate}) => rate === Math.min(...rates) && rate < Math.max(...rates),
  );
  return strengths.map(each => ({...each, isWeakest: each === weakest}));
};

/** One syllable has too many homophones to ask by ear (是, 事, 市). */
export const canAskByEar = word =>
  Boolean(word.audioKey) && [...word.simplified].length > 1;

/** How to ask a card. `roll` is a random number from 0 up to 1. */
export const chooseMode = (card, {strengths, canListen, roll}) => {
  if (card.state !== 'review' || card.intervalDays < SETTLED_INTERVAL_DAYS) {
    return 'reading';
  }
  const tickets = strengths
    .filter(
      ({mode}) => mode !== 'listening' || (canListen && canAskByEar(card.word)),
    )
    .flatMap(({mode, isWeakest}) =>
      Array(WEIGHTS[mode] + (isWeakest ? WEAKEST_BONUS : 0)).fill(mode),
    );
  return tickets[Math.floor(roll * tickets.length)];
};
