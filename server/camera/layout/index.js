import {attachPrices} from './attachPrices.js';
import {chooseCharacters} from './chooseCharacters.js';
import {joinFragments, listIsolatedPairs, splitAtGutters} from './fragments.js';
import {
  computeOutline,
  computeSkew,
  convertBoxToLine,
  isHanzi,
  joinText,
} from './glyphs.js';
import {transposeGrids} from './grids.js';
import {createLexicon} from './lexicon.js';
import {hasOnlyPrices, translatePrice} from './prices.js';
import {sortInReadingOrder} from './readingOrder.js';

const MIN_MEAN_PROBABILITY = 0.4;
// Windows, logos and symbols are often recognized as a single hanzi.
const MIN_SINGLE_HANZI_PROBABILITY = 0.85;

// Decoding keeps faint characters, but only faint hanzi can be checked against words.
const MIN_HANZI_PROBABILITY = 0.05;
const MIN_SYMBOL_PROBABILITY = 0.3;
const TABLE_RULE = /[|丨∣]/;

const isSignal = glyph => {
  if (TABLE_RULE.test(glyph.text)) return false;
  return (
    glyph.probability >=
    (isHanzi(glyph) ? MIN_HANZI_PROBABILITY : MIN_SYMBOL_PROBABILITY)
  );
};

const removeNoise = line => ({...line, glyphs: line.glyphs.filter(isSignal)});

const isLegible = ({glyphs}) => {
  const hanzi = glyphs.filter(isHanzi);
  if (hanzi.length === 1) {
    return hanzi[0].probability >= MIN_SINGLE_HANZI_PROBABILITY;
  }
  const total = hanzi.reduce((sum, glyph) => sum + glyph.probability, 0);
  return total / hanzi.length >= MIN_MEAN_PROBABILITY;
};

/** Removes letter-spacing between hanzi, and bullets at the ends. */
const cleanText = text =>
  text
    .replace(/(?<=\p{Script=Han}) +(?=\p{Script=Han})/gu, '')
    .replace(/^[\s·.．]+|[\s·]+$/g, '');

const buildLines = async (boxes, skew, lexicon) => {
  const fragments = boxes
    .map(box => convertBoxToLine(box, skew))
    .map(removeNoise)
    .flatMap(splitAtGutters);
  const isWord = await lexicon.createWordTest(listIsolatedPairs(fragments));
  const lines = joinFragments(fragments, isWord);
  const textLines = lines.filter(
    line => line.glyphs.some(isHanzi) && !hasOnlyPrices(line),
  );
  return attachPrices(
    await transposeGrids(textLines, lexicon),
    lines.filter(hasOnlyPrices),
  );
};

/**
 * Converts OCR boxes to Chinese lines in reading order, as
 * `{source, text, price, corners}`. `source` is the whole line, `text` excludes
 * its price, and `price` is in English or null.
 */
export const layOutLines = async (boxes, dictionary) => {
  const lexicon = createLexicon(dictionary);
  const skew = computeSkew(boxes);
  const lines = await buildLines(boxes, skew, lexicon);
  const results = [];
  for (const line of sortInReadingOrder(lines.filter(isLegible))) {
    const text = cleanText(await chooseCharacters(line.glyphs, lexicon));
    results.push({
      source: `${text} ${joinText(line.priceGlyphs).trim()}`.trim(),
      text,
      price: translatePrice(line.priceGlyphs),
      corners: computeOutline(line, skew),
    });
  }
  return results;
};
