const wordSet = words => new Set(words.split(' '));

const PLACEHOLDERS = wordSet('a an the sb sth sbs ones oneself');
const LATER_PLACEHOLDERS = wordSet(
  'my your someone somebody something someones somebodys',
);
const KEEP_THEIR_ARTICLE = wordSet('little few lot bit while');
const FUNCTION_WORDS = wordSet(
  'to of in on at for and or with by as be is are am im youre it etc eg esp from that',
);

// Senses and queries write these either way, so both are contracted.
const UNCONTRACTED =
  /\b(?:(do|does|did|is|are|was|have|has) not|can ?not|i am|you are|(?:what|where|that) is)\b/g;
const CONTRACTIONS = {
  cannot: 'cant',
  'can not': 'cant',
  'i am': 'im',
  'you are': 'youre',
  'what is': 'whats',
  'where is': 'wheres',
  'that is': 'thats',
};

const contractPhrase = (phrase, auxiliary) =>
  CONTRACTIONS[phrase] ?? `${auxiliary}nt`;

/** Splits `text` into lowercase words without accents or apostrophes; "do not" becomes "dont". */
export const tokenizeEnglish = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(UNCONTRACTED, contractPhrase)
    .match(/[a-z0-9]+/g) ?? [];

const isPlaceholder = (word, index, words) => {
  // "a few" differs from "few", and the last word of "vitamin A" is no article.
  const isLastWord = index === words.length - 1;
  if (
    /^an?$/.test(word) &&
    (isLastWord || KEEP_THEIR_ARTICLE.has(words[index + 1]))
  ) {
    return false;
  }
  return PLACEHOLDERS.has(word) || (index > 0 && LATER_PLACEHOLDERS.has(word));
};

/** Reduces `words` to those that identify the phrase: "to brush one's teeth" → brush, teeth. */
export const parsePhrase = words => {
  const hasTo = words.length > 1 && words[0] === 'to';
  const afterTo = hasTo ? words.slice(1) : words;
  const hasBe = afterTo.length > 1 && afterTo[0] === 'be';
  const rest = hasBe ? afterTo.slice(1) : afterTo;
  const kept = rest.filter((word, index) => !isPlaceholder(word, index, rest));
  return {words: kept.length > 0 ? kept : rest, isVerb: hasTo && !hasBe};
};

export const isContentWord = word =>
  !FUNCTION_WORDS.has(word) && !PLACEHOLDERS.has(word);

/** Longer senses are found by their words instead of as a whole. */
export const LONGEST_PHRASE = 4;
