// A matcher is a predicate on a word's context: the simplified words `before` and
// `next` ('' at the edge of a clause), their glosses, and the `clause`.

const matchField = (field, pattern) => context => pattern.test(context[field]);

/** `words` is a space-separated list of regular expressions for a whole word. */
const createWordPattern = words =>
  new RegExp(`^(${words.split(/\s+/).join('|')})$`);

export const matchPrevious = words =>
  matchField('before', createWordPattern(words));
export const matchNext = words => matchField('next', createWordPattern(words));
export const matchClause = pattern => matchField('clause', pattern);

export const matchAny =
  (...matchers) =>
  context =>
    matchers.some(matcher => matcher(context));
export const matchAll =
  (...matchers) =>
  context =>
    matchers.every(matcher => matcher(context));
export const matchNone =
  (...matchers) =>
  context =>
    !matchers.some(matcher => matcher(context));
export const matchAlways = () => true;

export const PRONOUN = '[我你您他她它咱]们? 大家 自己 谁';
export const NUMBER = '.*[\\d一二两三四五六七八九十百千万几半]';

export const isClauseStart = matchField('before', /^$/);
export const isClauseEnd = matchField('next', /^$/);
export const isAfterVerb = matchField('glossBefore', /^(\([^)]*\) )*to /);
export const isBeforeVerb = matchField('glossNext', /(^|[;)] )to /);
export const isAfterCount = matchPrevious(`${NUMBER} 这 那 哪 每 某 整`);
export const isAfterDegree = matchPrevious(
  '很 太 真 挺 更 最 好 多 非常 特别 比较 这么 那么 有点儿? 越来越 够 十分 略微 稍微',
);
export const isBeforeAspect = matchNext('了 着 过 一下 一 起来 完 到');
export const isAfterAuxiliary = matchPrevious(
  `${PRONOUN} 会 要 想 能 可以 在 正在 去 来 请 别 不 没 再 喜欢 学`,
);
