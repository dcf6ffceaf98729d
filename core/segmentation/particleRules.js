import {
  PRONOUN,
  isAfterAuxiliary,
  isAfterCount,
  isAfterVerb,
  isClauseEnd,
  isClauseStart,
  matchAll,
  matchAlways,
  matchAny,
  matchClause,
  matchNext,
  matchNone,
  matchPrevious,
} from './contextMatchers.js';

// 吃得了 "can eat", unlike 他得了奖 "he won a prize".
const POTENTIAL_COMPLEMENT = /[吃喝做干帮走去来受忍解睡办管用拿买跑搬]得了/;
const FOUR_HANZI = '[\u4e00-\u9fff]{4}';

/** The entries of READING_RULES for characters that can be particles. */
export const PARTICLE_RULES = {
  得: [
    ['de5', matchAll(matchNext('了'), matchClause(POTENTIAL_COMPLEMENT))],
    ['de2', matchNext('了 过 第.* 奖 病 感冒 癌症? 满分 冠军')],
    [
      'dei3',
      matchAll(
        matchNone(isClauseEnd),
        matchAny(
          isClauseStart,
          matchPrevious(
            `${PRONOUN} 还 就 都 也 又 总 可 非 必须 可能 一定 现在 [今明每]天 但是? 所以 恐怕 还是 真的?`,
          ),
        ),
      ),
    ],
    ['de5', matchAlways],
  ],
  地: [
    ['de5', matchPrevious(FOUR_HANZI)],
    [
      'di4',
      matchAny(
        isClauseStart,
        isClauseEnd,
        isAfterCount,
        matchPrevious('块 片 的 在 到 把 从 了 扫 拖 种 满 亩 该 此'),
        matchNext('上 里 下 的 是 很'),
      ),
    ],
    ['de5', matchAlways],
  ],
  了: [
    ['liao3', matchAll(matchPrevious('不'), matchNone(matchClause(/^不了/)))],
    ['liao3', matchAll(matchPrevious('得'), matchClause(POTENTIAL_COMPLEMENT))],
    ['le5', matchAlways],
  ],
  不了: [['bu4 liao3', matchNone(isClauseStart)]],
  着: [
    ['zhao2', matchAny(matchPrevious('睡 找 猜 点 不 得'), matchNext('火 凉'))],
    ['zhe5', matchAlways],
  ],
  过: [
    ['guo5', matchPrevious('去 来 学 想 喜欢')],
    [
      'guo4',
      matchAny(
        isAfterAuxiliary,
        matchNext('得 着'),
        matchPrevious('走 跑 飞 游 跳 爬 流 驶 转 跨 绕 翻'),
      ),
    ],
    ['guo5', isAfterVerb],
  ],
  儿: [
    [
      'r5',
      matchAll(
        matchNone(isClauseStart),
        matchNone(isAfterCount),
        matchNone(matchPrevious('我 的 小 有 生')),
      ),
    ],
  ],
  啊: [
    ['a5', matchNone(isClauseStart)],
    ['a1', matchAlways],
  ],
};
