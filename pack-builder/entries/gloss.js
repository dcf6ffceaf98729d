import {unique} from '../collections.js';

const TARGET_LENGTH = 42;
const MAX_LENGTH = 110;
const MAX_MEANINGS = 3;
const NOTE =
  /^\(?Jyutping|^(also|Taiwan|colloquial) pr\.|^(also written|also called|see also|abbr\. to|cf\.?) /;
const INNERMOST_BRACKETS = /\s*\([^()]*\)/g;

const dropBrackets = (text, shouldDrop) => {
  const shorter = text
    .replace(INNERMOST_BRACKETS, aside => (shouldDrop(aside) ? '' : aside))
    .trim();
  return /\p{L}/u.test(shorter) ? shorter : text;
};

const meaningsOf = ({text}) =>
  dropBrackets(text, aside =>
    /\p{sc=Han}| pr\. |^\s*\((Note|from) /u.test(aside),
  )
    .replace(
      /^(abbr\. (for|of)|(\w+ )?variant of|see|same as) [^\s,]*\p{sc=Han}[^\s,]*, /u,
      '',
    )
    .split(/; (?![^(]*\))/)
    .map(meaning =>
      meaning.length > MAX_LENGTH / 2
        ? dropBrackets(meaning, () => true)
        : meaning,
    );

const shorten = text =>
  text.length > MAX_LENGTH
    ? `${text.slice(0, MAX_LENGTH).replace(/[\s,;]+\S*$/, '')}…`
    : text;

/** A line for result rows and flashcards, from the first meanings that fit. */
export const glossOf = senses => {
  const definitions = senses.filter(
    sense => !sense.pointer && !NOTE.test(sense.text),
  );
  const all = unique(
    (definitions.length > 0 ? definitions : senses).flatMap(meaningsOf),
  );
  // An idiom's word-for-word image says less than what it means.
  const figurative = all.filter(meaning => !meaning.startsWith('lit. '));
  const [first, ...others] = (figurative.length > 0 ? figurative : all).map(
    meaning => meaning.replace(/^\(?fig\.\)? | \(idiom\)$/g, ''),
  );

  let gloss = shorten(first);
  for (const meaning of others.slice(0, MAX_MEANINGS - 1)) {
    if (gloss.length + meaning.length > TARGET_LENGTH) {
      break;
    }
    gloss += `; ${meaning}`;
  }
  return gloss;
};
