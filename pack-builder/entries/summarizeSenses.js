import {buildGloss, extendGloss, splitMeanings} from './gloss.js';
import {isSexual, registerOf} from './labels.js';

// About three uses in a million words.
export const MIN_EVERYDAY_FREQUENCY = 350;

const isSlang = ({labels}) =>
  ['slang', 'internet'].includes(registerOf(labels));

/** True when the first meaning and at least half of all meanings are sensitive. */
const isSensitiveEntry = senses => {
  const meanings = senses.filter(sense => !sense.pointer);
  if (!senses.some(sense => sense.sensitive)) {
    return false;
  }
  // Next to "(vulgar) dick", the unlabelled "penis" is vulgar too.
  const isFlagged = sense => sense.sensitive || isSexual(sense);
  return (
    isFlagged(senses[0]) &&
    meanings.filter(isFlagged).length * 2 >= meanings.length
  );
};

const chooseGloss = (entry, senses) => {
  if (isSlang(senses[0])) {
    return buildGloss(senses);
  }
  const standardSenses = senses.filter(sense => !isSlang(sense));
  if (entry.hskLevel || entry.frequency >= MIN_EVERYDAY_FREQUENCY) {
    return buildGloss(standardSenses);
  }
  // A less common word is often looked up for its slang sense.
  const ownSlang = entry.senses.find(
    sense => sense.isSideSense && !sense.sensitive,
  );
  return ownSlang
    ? extendGloss(
        buildGloss(standardSenses),
        `; (slang) ${splitMeanings(ownSlang)[0]}`,
      )
    : buildGloss(senses);
};

/** Sets `sensitive`, `register` and, unless our content has set it, `gloss` of `entry`. */
export const summarizeSenses = entry => {
  const mainSenses = entry.senses.filter(sense => !sense.isSideSense);
  const safeSenses = mainSenses.filter(sense => !sense.sensitive);
  entry.sensitive = safeSenses.length === 0 || isSensitiveEntry(mainSenses);
  const visibleSenses = entry.sensitive ? mainSenses : safeSenses;
  entry.register = registerOf(visibleSenses[0].labels);
  entry.gloss ??= chooseGloss(entry, visibleSenses);
};
