const NEVER = /$^./;

// Words whose characters more often just happen to meet (他们都会 is not about a
// metropolis), with the text before them after which they are words after all.
const WORD_ONLY_AFTER = new Map([
  ...`都会 都會 到了 得了 中的 的是 我去 你妈 你媽 你妹 在下 是以 我人 会要 會要
    过得 過得 得很 得要 了了 着了 著了 得过 得過 要说 要說 的的 了得 了当 了當 了无 了無
    他用 他杀 他殺 美的 花都 在读 在讀 就学 就學 着花 著花 有水 有种 有種 不下 在那儿 在那兒`
    .split(/\s+/)
    .map(word => [word, NEVER]),
  ...['个人', '個人'].map(word => [
    word,
    /(^|[^\d一二两兩三四五六七八九十百千几幾这這那哪每某有是多半整])$/,
  ]),
  ['把手', /[门門的个個车車]$/],
  ['才能', /[的有种種项項和乐樂术術]$/],
]);

export const isFalseCompound = (word, unitBefore = '') =>
  WORD_ONLY_AFTER.get(word)?.test(unitBefore) === false;
