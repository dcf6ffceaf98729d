import {
  NUMBER,
  PRONOUN,
  isAfterAuxiliary,
  isAfterCount,
  isAfterDegree,
  isBeforeAspect,
  isBeforeVerb,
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
import {PARTICLE_RULES} from './particleRules.js';

/** Maps a word with several readings to `[reading, matcher]` pairs. The first match wins. */
export const READING_RULES = new Map(
  Object.entries({
    ...PARTICLE_RULES,
    还: [
      [
        'huan2',
        matchAny(
          matchAll(isClauseEnd, matchNone(isClauseStart)),
          matchNext('给 钱 书 债 了 回.? 清 贷款 车 你 我 他 她 的'),
        ),
      ],
      ['hai2', matchAlways],
    ],
    长: [
      ['chang2', matchAny(isAfterDegree, matchPrevious('变 拉 留'))],
      [
        'zhang3',
        matchNext(
          '得 着 了 出.? 满 高 胖 成 在 大 到 什么.? 这样 草 痘.? 胡子 不大',
        ),
      ],
      ['chang2', matchAlways],
    ],
    只: [
      [
        'zhi3',
        matchAll(
          matchPrevious('这 那'),
          matchAny(isBeforeVerb, matchNext('是 能 会 要 有 不过')),
        ),
      ],
      [
        'zhi1',
        matchAny(
          isAfterCount,
          matchAll(
            matchPrevious('有 是 了 像 养 多少'),
            matchNone(isBeforeVerb),
          ),
        ),
      ],
      ['zhi3', matchAlways],
    ],
    行: [
      [
        'hang2',
        matchAll(
          matchAny(isAfterCount, matchPrevious('第.+ 各')),
          matchNone(matchNext('吗 不.*')),
        ),
      ],
      ['xing2', matchAlways],
    ],
    为: [
      [
        'wei2',
        matchAny(
          matchPrevious(
            '.?[称视选变改分评转化译定列] 命名 定义 任命 之 约 较 最 极 广 翻译 意 名 皆 均 即',
          ),
          matchClause(/(^|[^电])[视称选](.|.[^因以认成作].?)为/),
          matchClause(/(^|[^可所])以[^前后].*为/),
        ),
      ],
      ['wei4', matchAlways],
    ],
    干: [
      [
        'gan1',
        matchAny(
          matchAll(isAfterDegree, matchNone(matchPrevious('这么 那么 好'))),
          matchPrevious('晒 擦 吹 烘 晾 变 弄 拧 口 喝 哭'),
          matchNext('衣服 毛巾 透'),
        ),
      ],
      ['gan4', matchAlways],
    ],
    种: [
      ['zhong3', matchAny(isAfterCount, matchPrevious('有 各 多 是'))],
      [
        'zhong4',
        matchAny(
          isBeforeAspect,
          isAfterAuxiliary,
          matchNext('树 花 菜 茶 瓜 草.? 在 满 下'),
        ),
      ],
    ],
    重: [['chong2', matchNext('做 写 来 读 说 建 装 考 试 启 拍 见 刷')]],
    教: [['jiao1', matchAlways]],
    数: [
      ['shu4', matchNext('[个次年天十百千万].* 小时')],
      [
        'shu3',
        matchAny(isBeforeAspect, isAfterAuxiliary, matchNext('数 羊 钱')),
      ],
      ['shu4', matchAlways],
    ],
    觉: [['jiao4', matchClause(/睡.*觉/)]],
    空: [
      ['kong4', matchAny(matchPrevious('有 没 没有 抽'), matchNext('出.?'))],
    ],
    背: [
      ['bei1', matchNext('着 起 上了 .?包 行李 孩子')],
      ['bei4', matchAlways],
    ],
    倒: [
      [
        'dao4',
        matchAny(
          matchNext('是 也 不 着 过来 掉 进 入 出 满 点儿? 觉得'),
          matchClause(/倒.*[水茶酒杯奶啡圾]/),
        ),
      ],
      ['dao3', matchAlways],
    ],
    弹: [
      [
        'tan2',
        matchAny(isAfterAuxiliary, isBeforeAspect, matchNext('得 .?琴 吉他')),
      ],
    ],
    调: [['tiao2', matchNext('[高低大小好成慢快亮暗] 一下')]],
    假: [['jia4', matchClause(/[请放休].*假|[天周]的?假$/)]],
    发: [
      ['fa4', matchPrevious('黑 白 金 红 长 短 卷')],
      ['fa1', matchAlways],
    ],
    量: [
      [
        'liang2',
        matchAny(isAfterAuxiliary, isBeforeAspect, matchNext('体温 血压')),
      ],
    ],
    系: [
      [
        'ji4',
        matchAny(
          matchNext('好 上 着 紧 鞋'),
          matchClause(/系.*(鞋|领|安全|皮|腰)带/),
        ),
      ],
    ],
    待: [
      [
        'dai1',
        matchAny(
          matchNext(`在 了 着 多久 多长.* 一会儿? ${NUMBER}.?`),
          isAfterAuxiliary,
        ),
      ],
    ],
    处: [
      ['chu3', matchNext('在 得')],
      ['chu4', matchAlways],
    ],
    炸: [['zha2', matchClause(/炸.{0,3}([鸡鱼肉虾薯]|土豆|红薯|丸子)/)]],
    盛: [['cheng2', matchNext('饭 汤 菜 水 着 满 碗 一 点儿?')]],
    载: [['zai4', matchNext(`${PRONOUN} 着 人 货 客`)]],
    缝: [['feng2', matchAny(isBeforeAspect, matchNext('好 衣服 扣子'))]],
    转: [['zhuan4', matchClause(/转.{0,3}圈|[绕围]着.*转/)]],
    落: [['la4', matchClause(/把.*落[在下]/)]],
    冲: [['chong4', matchNext(`${PRONOUN} 着`)]],
    卷: [['juan4', isAfterCount]],
    扇: [['shan4', isAfterCount]],
  }),
);
