import {toTraditional} from '../entries/scripts.js';
import {hasOnlyRareSenses} from '../rank/everyday.js';

// Grammar words above this frequency (还, 都, 得) often have no counterpart in English.
const MAX_TRANSLATED_FREQUENCY = 590;
const ENDS_WITH_COUNT = /[\d一两三四五六七八九十几这那哪每]$/;

/** Among entries with one spelling and reading (面 and 麵), OpenCC's phrase lists choose. */
const resolveByScript = (tokens, spellings) => {
  let converted;
  let offset = 0;
  return tokens.map(({text, entry}) => {
    const start = offset;
    offset += text.length;
    const candidates = (spellings.get(entry?.simplified) ?? []).filter(
      ({reading}) => reading === entry.reading,
    );
    if (candidates.length < 2) {
      return {text, entry};
    }
    converted ??= toTraditional(tokens.map(token => token.text).join(''));
    const traditional = converted.slice(start, offset);
    // Outside its phrase lists, OpenCC's default (鍾 for 钟) is worse than ours.
    if (traditional === toTraditional(text)) {
      return {text, entry};
    }
    return {
      text,
      entry:
        candidates.find(other => other.traditional === traditional) ?? entry,
    };
  });
};

/** A name counts only where `english` has it capitalized: "Mr. Wang", but not "time". */
const isNamedIn = (entry, english) =>
  (entry.gloss.match(/\p{Lu}\p{L}+/gu) ?? []).some(name =>
    new RegExp(`\\b${name}\\b`).test(english),
  );

/** 炸 is zhá where the translation has "fried" and no meaning of zhà. */
const resolveByTranslation = (entry, english, {spellings, isTranslated}) => {
  const homographs = spellings.get(entry.simplified);
  if (
    homographs.length === 1 ||
    homographs[0].frequency > MAX_TRANSLATED_FREQUENCY ||
    isTranslated(entry, english)
  ) {
    return entry;
  }
  const isMeant = other => {
    if (other.isName) {
      return isNamedIn(other, english);
    }
    const isCandidate =
      other.reading === entry.reading ||
      (other.isCommonReading && entry.everyday);
    return (
      isCandidate &&
      !other.sensitive &&
      !hasOnlyRareSenses(other) &&
      isTranslated(other, english)
    );
  };
  const matches = homographs.filter(isMeant);
  return matches.find(other => other.isCommonReading) ?? matches[0] ?? entry;
};

/** 台 in 一台电脑 is a measure word, even if the translation mentions a desk (檯). */
const isUsedAsMeasureWord = (entry, previousToken) =>
  ENDS_WITH_COUNT.test(previousToken?.text ?? '') &&
  entry.senses.some(sense => sense.text.includes('classifier'));

/** Replaces each token's entry with the entry of that spelling that the sentence means. */
export const resolveHomographs = (tokens, english, lexicon) =>
  resolveByScript(tokens, lexicon.spellings).map((token, index) => {
    if (!token.entry || isUsedAsMeasureWord(token.entry, tokens[index - 1])) {
      return token;
    }
    return {
      ...token,
      entry: resolveByTranslation(token.entry, english, lexicon),
    };
  });
