// Headwords whose characters are more often adjacent by accident: 他们都会 is not about a metropolis.
const FALSE_COMPOUNDS = new Set(
  `都会 都會 到了 得了 中的 的是 我去 你妈 你媽 你妹 在下 是以 我人 会要 會要
  过得 過得 得很 得要 了了 着了 著了 得过 得過 要说 要說 的的 了得 了当 了當 了无 了無
  他用 他杀 他殺 美的 花都 在读 在讀 就学 就學 着花 著花 有水 有种 有種 不下 在那儿 在那兒
  把门 把門 把风 把風 不太好`.split(/\s+/),
);

// After a count, these start with its measure word: 三本书 is 三, 本 and 书, not "this book".
const STARTS_WITH_MEASURE_WORD =
  /^([个個]人|本[书書]|条[路鱼]|條[路魚]|杯[水茶酒]|间房|間房)$/;
const ENDS_WITH_COUNT =
  /[\d一二两兩三四五六七八九十百千几幾这這那哪每某有是多半整]$/;

// These are words only after the given characters: 门把手, but 把手机.
const REQUIRED_CONTEXTS = new Map([
  ['把手', /[门門的个個车車]$/],
  ['穿着', /的$/],
  ['穿著', /的$/],
  ['才能', /[的有种種项項和乐樂术術]$/],
]);

/** Returns whether `word`, which follows `previousUnit` in a text, should be split. */
export const isFalseCompound = (word, previousUnit = '') => {
  if (REQUIRED_CONTEXTS.has(word)) {
    return !REQUIRED_CONTEXTS.get(word).test(previousUnit);
  }
  if (STARTS_WITH_MEASURE_WORD.test(word)) {
    return ENDS_WITH_COUNT.test(previousUnit);
  }
  return FALSE_COMPOUNDS.has(word);
};
