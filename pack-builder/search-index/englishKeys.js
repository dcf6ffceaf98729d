import {baseForms} from '../../core/search/english/forms.js';
import {
  LONGEST_PHRASE,
  isContentWord,
} from '../../core/search/english/phrase.js';
import {KEY, MAX_COST, costOfRank} from '../../core/search/indexFormat.js';
import {meaningsOf, notedWords} from './meanings.js';
import {addTo} from './postingLists.js';
import {learnTranslations} from './translations.js';

// On the scale of `costOfRank`, where 10 is worth being ten times rarer.
export const COSTS = {
  base: 15,
  laterSense: 5,
  laterInSense: 2,
  narrowed: 2,
  affix: 10,
  label: 3,
  unusualLabel: 9,
  sensitive: 8,
  name: 3,
  rare: 8,
  perHskLevel: 1.2,
  outsideHsk: 11,
  loneCharacter: 3,
  translation: -36,
  perOtherWord: 2,
  inNote: 20,
};

const UNUSUAL_LABEL =
  /literary|archaic|old|dated|obsolete|classical|dialect|bound|Taiwan|Tw|Cantonese|Hong Kong|slang|rare/i;

const entryCost = ({frequencyRank, hskLevel, kind, simplified}) =>
  COSTS.base +
  costOfRank(frequencyRank) +
  (hskLevel ? hskLevel * COSTS.perHskLevel : COSTS.outsideHsk) -
  COSTS.outsideHsk +
  (COSTS[kind] ?? 0) +
  (simplified.length === 1 ? COSTS.loneCharacter : 0);

const labelCost = ({labels, sensitive}) =>
  (sensitive ? COSTS.sensitive : 0) +
  Math.max(
    0,
    ...labels.map(label =>
      UNUSUAL_LABEL.test(label) ? COSTS.unusualLabel : COSTS.label,
    ),
  );

const meaningCost = ({sense, senseIndex, position, isNarrowed, isAffix}) =>
  COSTS.laterSense * Math.log2(1 + senseIndex) +
  COSTS.laterInSense * Math.log2(1 + position) +
  (isNarrowed ? COSTS.narrowed : 0) +
  (isAffix ? COSTS.affix : 0) +
  labelCost(sense);

const postingOf = (entry, cost) => ({
  rank: entry.frequencyRank,
  cost: entry.lastResort
    ? MAX_COST
    : Math.min(MAX_COST - 1, entryCost(entry) + cost),
});

/** The lists of whole English phrases, and of the words inside them. */
export const englishLists = (entries, sentences) => {
  const meaningsByEntry = entries.map(meaningsOf);
  const phrases = new Set(
    meaningsByEntry.flat().map(({words}) => words.join('')),
  );
  const share = learnTranslations(sentences, phrases);
  const singularsOf = word =>
    word.endsWith('s')
      ? baseForms(word)
          .map(form => form.word)
          .filter(singular => phrases.has(singular))
      : [];

  const meanings = new Map();
  const mentions = new Map();
  entries.forEach((entry, index) => {
    const mention = (words, cost) =>
      words
        .filter(isContentWord)
        .flatMap(word => [word, ...singularsOf(word)])
        .forEach(word =>
          addTo(mentions, KEY.mention(word), postingOf(entry, cost)),
        );

    for (const meaning of meaningsByEntry[index]) {
      const {words, isVerb} = meaning;
      const cost = meaningCost(meaning);
      if (words.length <= LONGEST_PHRASE) {
        const letters = words.join('');
        const evidence = Math.sqrt(share(letters, entry.frequencyRank));
        addTo(
          meanings,
          KEY.meaning(letters, isVerb),
          postingOf(entry, cost + COSTS.translation * evidence),
        );
      }
      mention(words, cost + COSTS.perOtherWord * Math.min(words.length - 1, 8));
    }
    mention(notedWords(entry), COSTS.inNote);
  });
  return {meanings, mentions};
};
