import {phraseOf} from '../../core/phrases.js';
import {MENU_GLOSSES} from './menuGlosses.js';
import {translateWithModel} from './translateWithModel.js';

const EDGE_PUNCTUATION =
  /^[\p{Ps}\p{Pi}\p{Term}\s]+|[\p{Pe}\p{Pf}\p{Term}\s]+$/gu;

const isContentToken = token => /[\p{L}\p{N}]/u.test(token.text);

/** Merges consecutive tokens that have no entry, so that "9:00-21:00" is one token. */
const mergeLiteralTokens = tokens => {
  const mergedTokens = [];
  for (const token of tokens) {
    const previousToken = mergedTokens.at(-1);
    if (!previousToken || previousToken.entryId || token.entryId) {
      mergedTokens.push({...token});
    } else {
      previousToken.text += token.text;
      previousToken.simplified += token.simplified;
      previousToken.traditional += token.traditional;
    }
  }
  return mergedTokens;
};

/** Returns a token's first sense without parentheses, or its text if it has no entry. */
const getShortGloss = ({gloss, text}) => {
  if (!gloss) return text.replace(EDGE_PUNCTUATION, '');
  const [firstSense] = gloss.replace(/ ?\([^)]*\)/g, '').split(/[;,] /);
  return firstSense.trim() || gloss;
};

/** Finds the entry whose headword is the whole line, ignoring punctuation. */
const findLineEntry = async (contentTokens, dictionary) => {
  let entryId = contentTokens[0]?.entryId;
  if (contentTokens.length > 1) {
    const headword = contentTokens.map(token => token.simplified).join('');
    const [matches] = await dictionary.match([headword]);
    entryId = matches[0]?.id;
  }
  return entryId ? dictionary.entry(entryId) : null;
};

const applyMenuGloss = token => ({
  ...token,
  gloss: MENU_GLOSSES.get(token.simplified) ?? token.gloss,
});

const annotateLine = async (line, dictionary) => {
  const [sentence] = await dictionary.annotate([line.text]);
  const tokens = mergeLiteralTokens(sentence.tokens);
  const glossedTokens = line.price ? tokens.map(applyMenuGloss) : tokens;
  const contentTokens = glossedTokens.filter(isContentToken);
  const entry = await findLineEntry(contentTokens, dictionary);
  return {...line, sentence, tokens, contentTokens, entry};
};

const buildModelInput = ({sentence, contentTokens}) => ({
  text: sentence.simplified,
  words: Object.fromEntries(
    contentTokens
      .filter(token => token.entryId)
      .map(token => [token.simplified, token.gloss]),
  ),
});

const buildEntryWord = entry => {
  const {id, simplified, traditional, pinyin, audioKey, sensitive} = entry;
  const gloss = entry.glossary ?? entry.gloss;
  return {id, simplified, traditional, pinyin, gloss, audioKey, sensitive};
};

const chooseTranslation = (line, modelTranslation) => {
  if (line.entry) {
    return {method: 'dictionary', word: buildEntryWord(line.entry)};
  }
  if (modelTranslation) {
    return {method: 'model', word: phraseOf(line.sentence, modelTranslation)};
  }
  const glosses = line.contentTokens.map(getShortGloss).join(' · ');
  return {method: 'word-by-word', word: phraseOf(line.sentence, glosses)};
};

const buildTranslatedLine = (line, modelTranslation) => {
  const {source, price, tokens} = line;
  const {method, word} = chooseTranslation(line, modelTranslation);
  return {
    source,
    translation: price ? `${word.gloss} — ${price}` : word.gloss,
    method,
    price,
    word,
    tokens: tokens.map(({simplified, traditional, entryId}) => ({
      simplified,
      traditional,
      entryId,
    })),
  };
};

/**
 * Translates `{source, text, price}` lines into
 * `{source, translation, method, price, word, tokens}`. `word` is the line
 * without its price, in the shape that the app plays and stars.
 */
export const translateLines = async (lines, {dictionary, ...modelOptions}) => {
  const annotatedLines = [];
  for (const line of lines) {
    annotatedLines.push(await annotateLine(line, dictionary));
  }
  const unmatchedLines = annotatedLines.filter(line => !line.entry);
  const translations = await translateWithModel(
    unmatchedLines.map(buildModelInput),
    modelOptions,
  );
  const translationsByLine = new Map(
    unmatchedLines.map((line, index) => [line, translations[index]]),
  );
  return annotatedLines.map(line =>
    buildTranslatedLine(line, translationsByLine.get(line)),
  );
};
