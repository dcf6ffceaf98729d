import {findNearest} from '../geometry.js';
import {computeOffset, isHanzi} from './glyphs.js';
import {parseTrailingPrice} from './prices.js';

// A number with no currency is a price only if this many lines end in a number.
const MIN_MENU_PRICE_COUNT = 2;
// Offsets are in glyph sizes.
const MAX_VERTICAL_CROSS_OFFSET = 0.9;
const MAX_HORIZONTAL_CROSS_OFFSET = 0.45;
const CROSS_OFFSET_SLOPE = 0.02;
const CROSS_OFFSET_WEIGHT = 20;

/** Returns the weighted offset from `dish` to `glyph`, or Infinity if it is off the dish's axis. */
const computePriceOffset = ({glyphs, isVertical}, glyph) => {
  const {main, cross} = computeOffset(glyphs.at(-1), glyph, isVertical);
  const maxCrossOffset = isVertical
    ? MAX_VERTICAL_CROSS_OFFSET
    : MAX_HORIZONTAL_CROSS_OFFSET + main * CROSS_OFFSET_SLOPE;
  if (main <= 0 || cross >= maxCrossOffset) return Infinity;
  return main + cross * CROSS_OFFSET_WEIGHT;
};

const findPrecedingDish = (dishes, glyph) =>
  findNearest(dishes, dish => computePriceOffset(dish, glyph));

const splitTrailingPrice = line => {
  const {glyphs} = line;
  const startIndex = parseTrailingPrice(glyphs)?.startIndex || glyphs.length;
  return {
    ...line,
    glyphs: glyphs.slice(0, startIndex),
    priceGlyphs: glyphs.slice(startIndex),
  };
};

/** Sets `priceGlyphs` on the dishes that precede `priceLine`. Returns whether any does. */
const assignPriceLine = (priceLine, dishes) => {
  const unpricedDishes = dishes.filter(dish => dish.priceGlyphs.length === 0);
  const nearestDish = findPrecedingDish(unpricedDishes, priceLine.glyphs[0]);
  if (nearestDish?.isVertical === priceLine.isVertical) {
    nearestDish.priceGlyphs = priceLine.glyphs;
    return true;
  }
  // One row can hold the prices of many vertical dishes.
  const verticalDishes = unpricedDishes.filter(dish => dish.isVertical);
  for (const glyph of priceLine.glyphs) {
    findPrecedingDish(verticalDishes, glyph)?.priceGlyphs.push(glyph);
  }
  return verticalDishes.some(dish => dish.priceGlyphs.length > 0);
};

const sortByDishOffset = (priceLines, dishes) =>
  priceLines
    .map(line => {
      const offsets = dishes.map(dish =>
        computePriceOffset(dish, line.glyphs[0]),
      );
      return {line, offset: Math.min(Number.MAX_VALUE, ...offsets)};
    })
    .sort((a, b) => a.offset - b.offset)
    .map(({line}) => line);

/**
 * Returns the lines that contain hanzi, each with `priceGlyphs` taken from its
 * own end or from the nearest of `priceLines`; empty if it has no price.
 */
export const attachPrices = (textLines, priceLines) => {
  const chineseLines = textLines.filter(line => line.glyphs.some(isHanzi));
  const dishes = chineseLines.map(splitTrailingPrice);
  const standalonePrices = [];
  for (const priceLine of sortByDishOffset(priceLines, dishes)) {
    const isAssigned = assignPriceLine(priceLine, dishes);
    if (!isAssigned && priceLine.glyphs.some(isHanzi)) {
      standalonePrices.push({...priceLine, priceGlyphs: []});
    }
  }

  const prices = dishes.map(dish => parseTrailingPrice(dish.priceGlyphs));
  const isMenu = prices.filter(Boolean).length >= MIN_MENU_PRICE_COUNT;
  const isPrice = price => price && (isMenu || price.symbol || price.yuan);
  const lines = chineseLines.map((line, index) =>
    isPrice(prices[index]) ? dishes[index] : {...line, priceGlyphs: []},
  );
  return [...lines, ...standalonePrices];
};
