const UNIT_TRANSLATIONS = {
  份: 'a portion',
  例: 'a portion',
  碗: 'a bowl',
  杯: 'a cup',
  瓶: 'a bottle',
  串: 'a skewer',
  位: 'a person',
  人: 'a person',
  斤: 'a catty',
  盘: 'a plate',
  盤: 'a plate',
  笼: 'a basket',
  籠: 'a basket',
  壶: 'a pot',
  壺: 'a pot',
};
const COUNT_UNITS = '个個只隻颗顆条條';
const UNITS = Object.keys(UNIT_TRANSLATIONS).join('') + COUNT_UNITS;

const AMOUNT = String.raw`\d{1,5}(?:[.,]\d{1,3})?`;
const TRAILING_PRICE = new RegExp(
  String.raw`(?<=^|[\p{Script=Han}\s):…])(?<!\d: ?)(?<symbol>¥|(?:NT|HK)?\$|RMB)? ?` +
    `(?<amount>${AMOUNT}(?:/${AMOUNT})*) ?(?<yuan>[元块塊圆圓])?` +
    `(?:/(?<unit>[${UNITS}]))?(?<minimum>起)? *$`,
  'u',
);
const PRICE_ROW = /^[¥$ ]*\d[\d¥$元. ]*$/;
const FULL_WIDTH_CHARACTER = /[！-～￥]/;

/** Returns one UTF-16 code unit, so that a string index equals a glyph index. */
const normalizeGlyph = ({text}) => {
  if (text.length > 1) return '字';
  return FULL_WIDTH_CHARACTER.test(text) ? text.normalize('NFKC') : text;
};

const normalizeText = glyphs => glyphs.map(normalizeGlyph).join('');

/** Parses the price that ends `glyphs` as `{startIndex, symbol, amount, yuan, unit, minimum}`, or null. */
export const parseTrailingPrice = glyphs => {
  const match = TRAILING_PRICE.exec(normalizeText(glyphs));
  return match && {startIndex: match.index, ...match.groups};
};

/** Tests for one price with no dish, or a row of prices under vertical dishes. */
export const hasOnlyPrices = ({glyphs}) =>
  parseTrailingPrice(glyphs)?.startIndex === 0 ||
  PRICE_ROW.test(normalizeText(glyphs));

/** Translates "18元/份" as "18 yuan a portion". Returns null if `glyphs` hold no price. */
export const translatePrice = glyphs => {
  const price = parseTrailingPrice(glyphs);
  if (!price) return null;
  const {symbol = '', amount, yuan, unit, minimum} = price;
  const words = [symbol + amount];
  if (minimum) words.unshift('from');
  if (yuan && !symbol) words.push('yuan');
  if (unit) words.push(UNIT_TRANSLATIONS[unit] ?? 'each');
  return words.join(' ');
};
