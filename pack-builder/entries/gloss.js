import {unique} from '../collections.js';

const TARGET_LENGTH = 42;
const MAX_LENGTH = 110;
const MAX_MEANINGS = 3;
const NOTE =
  /^\(?Jyutping|^(also|Taiwan|colloquial) pr\.|^(also written|also called|see also|abbr\. to|cf\.?) /;
// Allows one level of nesting. The lookahead skips formulas such as (CH2O)3.
const PARENTHETICAL = /\s*\((?:[^()]|\([^()]*\))*\)(?!\w)/g;
const EDITORIAL_PARENTHETICAL =
  /\p{sc=Han}| pr\. |^\s*\((Note|from|attested) /u;
const LEADING_REFERENCE =
  /^(abbr\. (for|of)|(\w+ )?variant of|see|same as) [^\s,]*\p{sc=Han}[^\s,]*, /u;
const LITERAL_MEANING = /^\(?lit\.\)? (?!and )/;

/** Removes the parentheticals that `shouldRemove` accepts, unless no letter would remain. */
export const removeParentheticals = (text, shouldRemove = () => true) => {
  const shorter = text
    .replace(PARENTHETICAL, match => (shouldRemove(match) ? '' : match))
    .trim();
  return /\p{L}/u.test(shorter) ? shorter : text;
};

/** Splits the text of a sense into its meanings, without editorial notes. */
export const splitMeanings = ({text}) =>
  removeParentheticals(text, match => EDITORIAL_PARENTHETICAL.test(match))
    .replace(LEADING_REFERENCE, '')
    .split(/; (?![^(]*\))/)
    .filter(Boolean)
    .map(meaning =>
      meaning.length > MAX_LENGTH / 2 ? removeParentheticals(meaning) : meaning,
    );

const truncateMeaning = text => {
  if (text.length <= MAX_LENGTH) {
    return text;
  }
  const truncated = text.slice(0, MAX_LENGTH).replace(/[\s,;]+\S*$/, '');
  const hasOpenParenthesis =
    truncated.split('(').length > truncated.split(')').length;
  return hasOpenParenthesis ? `${truncated}…)` : `${truncated}…`;
};

/** Builds the line for result rows and flashcards from the first meanings that fit. */
export const buildGloss = senses => {
  const definitions = senses.filter(
    sense => !sense.pointer && !NOTE.test(sense.text),
  );
  const all = unique(
    (definitions.length > 0 ? definitions : senses).flatMap(splitMeanings),
  );
  // An idiom's figurative meaning is more useful than its literal one.
  const figurative = all.filter(meaning => !LITERAL_MEANING.test(meaning));
  const [first, ...others] = (figurative.length > 0 ? figurative : all).map(
    meaning => meaning.replace(/^\(?fig\.\)? | \(idiom\)$/g, ''),
  );

  let gloss = truncateMeaning(first);
  for (const meaning of others.slice(0, MAX_MEANINGS - 1)) {
    if (gloss.length + meaning.length > TARGET_LENGTH) {
      break;
    }
    gloss += `; ${meaning}`;
  }
  return gloss;
};

/** Returns `gloss` followed by `suffix`, or `gloss` alone if that would exceed MAX_LENGTH. */
export const extendGloss = (gloss, suffix) =>
  gloss.length + suffix.length <= MAX_LENGTH ? gloss + suffix : gloss;
