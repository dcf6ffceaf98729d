import {referencesIn} from '../../pack-builder/entries/references.js';
import {readNpmSources} from '../../pack-builder/readers/index.js';

const COMMON_WORDS = 3000;

const wordsIn = text => text.trim().split(/\s+/);

/** Add a word here when a test needs it. */
const NEEDED = wordsIn(`
  你好 您好 火锅 牛肉面 躺平 日 干 草 他妈的 傻逼 欧洲 西安 先 女儿 绿色 一下 一点儿 哪儿
  这儿 一会儿 语言 话 买 卖 垃圾 星期 熊猫 咖啡 筷子 厕所 洗手间 出租车 自行车 菜单 词典
  颜色 老鼠 麻辣 好吃 多少钱 晚安 没关系 不客气 头发 面条 里面 T恤 卡拉OK 画蛇添足
  短裤 玻璃 眼镜 玉米 账单`);

/** A few words for each level, in place of the downloaded HSK list. */
export const TEST_HSK_WORDS = {
  1: wordsIn(`你 我 他 她 好 是 的 不 吃 喝 茶 水 书 买 大 小 你好 谢谢 再见 对不起 妈妈 爸爸
    朋友 老师 学生 学习 学校 中国 汉语 今天 明天 喜欢 米饭 电脑 医生 睡觉`),
  2: wordsIn(
    '卖 猫 狗 颜色 便宜 漂亮 语言 筷子 菜单 词典 出租车 自行车 帮助 机会',
  ),
  3: wordsIn('咖啡 苹果 环境 决定 文化 解决 简单 经济 关系 发展 比赛 熊猫'),
  4: wordsIn('垃圾 历史 丰富 法律 质量 研究 复杂 经历 降低 严格'),
  5: wordsIn('逻辑 矛盾 贸易 鼓励 珍惜 欣赏 尊重 犹豫'),
  6: wordsIn('政策 财政 探索 策略 厕所 赞赏 融合'),
  7: wordsIn('火锅 麻辣 尴尬 画蛇添足 琢磨 颠覆'),
};

/** The npm sources, cut down to common words, our own entries and what tests need. */
export const readTestSources = () => {
  const sources = readNpmSources();
  const {cedict, content, writtenFrequencies} = sources;
  const frequencyOf = word => writtenFrequencies.get(word) ?? 0;
  const hskLevels = new Map(
    Object.entries(TEST_HSK_WORDS).flatMap(([level, words]) =>
      words.map(word => [word, Number(level)]),
    ),
  );
  const common = [...new Set(cedict.records.map(record => record.simplified))]
    .sort((a, b) => frequencyOf(b) - frequencyOf(a))
    .slice(0, COMMON_WORDS);
  const own = [
    ...content.words,
    ...content.phrases,
    ...content.slang,
    ...content.dishes,
    ...content.signs,
  ].map(row => row.simplified);
  const kept = new Set([...common, ...own, ...NEEDED, ...hskLevels.keys()]);
  const isKept = ({simplified}) => kept.has(simplified);
  const keep = word => kept.add(word);

  const examples = content.examples.filter(isKept);
  const polyphones = content.polyphones.filter(isKept);
  cedict.records
    .filter(isKept)
    .flatMap(record => referencesIn(record.definitions.join(' ')))
    .forEach(({simplified}) => keep(simplified));
  const texts = [
    ...kept,
    ...[...examples, ...polyphones, ...content.slang].map(row => row.chinese),
  ];
  [...texts.join('')].forEach(keep);

  return {
    ...sources,
    hskLevels,
    cedict: {...cedict, records: cedict.records.filter(isKept)},
    content: {
      ...content,
      examples,
      glosses: content.glosses.filter(isKept),
      readings: content.readings.filter(isKept),
      polyphones,
      warnings: content.warnings.filter(isKept),
    },
  };
};
