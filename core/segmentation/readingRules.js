// Each test sees the simplified words on both sides ('' at the edge of a clause)
// and their glosses, which tell verbs ("to …") from other words.

const oneOf = words => new RegExp(`^(${words.split(/\s+/).join('|')})$`);
const test = (side, pattern) => context => pattern.test(context[side]);
const after = words => test('before', oneOf(words));
const before = words => test('next', oneOf(words));
const inClause = pattern => test('clause', pattern);
const any =
  (...tests) =>
  context =>
    tests.some(holds => holds(context));
const all =
  (...tests) =>
  context =>
    tests.every(holds => holds(context));
const not = holds => context => !holds(context);
const otherwise = () => true;

const PRONOUN = '[我你您他她它咱]们? 大家 自己 谁';
const NUMBER = '.*[\\d一二两三四五六七八九十百千万几半]';
const DEGREE =
  '很 太 真 挺 更 最 好 多 非常 特别 比较 这么 那么 有点儿? 越来越 够 十分';

const startsClause = test('before', /^$/);
const endsClause = test('next', /^$/);
const afterVerb = test('glossBefore', /^(\([^)]*\) )*to /);
const beforeVerb = test('glossNext', /(^|[;)] )to /);
const afterCount = after(`${NUMBER} 这 那 哪 每 某 整`);
const afterDegree = after(DEGREE);
const beforeAspect = before('了 着 过 一下 一 起来 完 到');
const afterAuxiliary = after(
  `${PRONOUN} 会 要 想 能 可以 在 正在 去 来 请 别 不 没 再 喜欢 学`,
);

/** For a word with several readings, the first rule that holds chooses one. */
export const READING_RULES = new Map(
  Object.entries({
    得: [
      ['de2', before('了 过 第.* 奖 病 感冒 癌症? 满分 冠军')],
      [
        'dei3',
        all(
          not(endsClause),
          any(
            startsClause,
            after(
              `${PRONOUN} 还 就 都 也 又 总 可 非 必须 可能 一定 现在 [今明每]天 但是? 所以 恐怕 还是 真的?`,
            ),
          ),
        ),
      ],
      ['de5', otherwise],
    ],
    地: [
      [
        'di4',
        any(
          startsClause,
          endsClause,
          afterCount,
          after('块 片 的 在 到 把 从 了 扫 拖 种 满 亩 该 此'),
          before('上 里 下 的 是 很'),
        ),
      ],
      ['de5', otherwise],
    ],
    了: [
      ['liao3', all(after('不 得'), not(test('clause', /^[不得]了/)))],
      ['le5', otherwise],
    ],
    不了: [['bu4 liao3', not(startsClause)]],
    着: [
      ['zhao2', any(after('睡 找 猜 点 不 得'), before('火 凉'))],
      ['zhe5', otherwise],
    ],
    过: [
      ['guo5', after('去 来 学 想 喜欢')],
      [
        'guo4',
        any(
          afterAuxiliary,
          before('得 着'),
          after('走 跑 飞 游 跳 爬 流 驶 转 跨 绕 翻'),
        ),
      ],
      ['guo5', afterVerb],
    ],
    还: [
      [
        'huan2',
        any(
          all(endsClause, not(startsClause)),
          before('给 钱 书 债 了 回.? 清 贷款 车 你 我 他 她 的'),
        ),
      ],
      ['hai2', otherwise],
    ],
    长: [
      ['chang2', afterDegree],
      [
        'zhang3',
        before('得 着 了 出.? 满 高 胖 成 在 大 到 什么.? 这样 草 痘.?'),
      ],
      ['chang2', otherwise],
    ],
    只: [
      [
        'zhi3',
        all(after('这 那'), any(beforeVerb, before('是 能 会 要 有 不过'))),
      ],
      [
        'zhi1',
        any(afterCount, all(after('有 是 了 像 养 多少'), not(beforeVerb))),
      ],
      ['zhi3', otherwise],
    ],
    行: [
      ['hang2', all(any(afterCount, after('第.+ 各')), not(before('吗 不.*')))],
      ['xing2', otherwise],
    ],
    为: [
      [
        'wei2',
        any(
          after(
            '.?[称视选变改分评转化译定列] 命名 定义 任命 之 约 较 最 极 广 翻译',
          ),
          inClause(/(^|[^可所])以[^前后].*为/),
        ),
      ],
      ['wei4', otherwise],
    ],
    干: [
      [
        'gan1',
        any(
          afterDegree,
          after('晒 擦 吹 烘 晾 变 弄 拧 口 喝 哭'),
          before('衣服 毛巾 透'),
        ),
      ],
      ['gan4', otherwise],
    ],
    种: [
      ['zhong3', any(afterCount, after('有 各 多 是'))],
      [
        'zhong4',
        any(beforeAspect, afterAuxiliary, before('树 花 菜 在 满 下')),
      ],
    ],
    重: [['chong2', before('做 写 来 读 说 建 装 考 试 启 拍')]],
    教: [['jiao1', otherwise]],
    数: [
      ['shu3', any(beforeAspect, afterAuxiliary, before('数 羊 钱'))],
      ['shu4', otherwise],
    ],
    觉: [['jiao4', inClause(/睡.*觉/)]],
    空: [['kong4', any(after('有 没 没有 抽'), before('出.?'))]],
    背: [
      ['bei1', before('着 起 上了 .?包 行李 孩子')],
      ['bei4', otherwise],
    ],
    倒: [
      [
        'dao4',
        any(
          before('是 也 不 着 过来 掉 进 入 出 满 点儿? 觉得'),
          inClause(/倒.*[水茶酒杯奶啡圾]/),
        ),
      ],
      ['dao3', otherwise],
    ],
    弹: [['tan2', any(afterAuxiliary, beforeAspect, before('得 .?琴 吉他'))]],
    调: [['tiao2', before('[高低大小好成慢快亮暗] 一下')]],
    假: [['jia4', inClause(/[请放休].*假|[天周]的?假$/)]],
    发: [
      ['fa4', after('黑 白 金 红 长 短 卷')],
      ['fa1', otherwise],
    ],
    量: [['liang2', any(afterAuxiliary, beforeAspect, before('体温 血压'))]],
    系: [['ji4', before('好 上 着 紧 鞋带 领带 安全带')]],
    待: [
      [
        'dai1',
        any(before(`在 了 着 多久 多长.* 一会儿? ${NUMBER}.?`), afterAuxiliary),
      ],
    ],
    处: [
      ['chu3', before('在 得')],
      ['chu4', otherwise],
    ],
    儿: [
      [
        'r5',
        all(not(startsClause), not(afterCount), not(after('我 的 小 有 生'))),
      ],
    ],
    卷: [['juan4', afterCount]],
    扇: [['shan4', afterCount]],
    啊: [
      ['a5', not(startsClause)],
      ['a1', otherwise],
    ],
  }),
);
