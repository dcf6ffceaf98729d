// Model-written rules for common learner errors, as `[pattern, replacement]` by the
// title of the note that explains them. Each is narrow, to avoid false positives.
const PRONOUN = '[我你您他她]们?';
const IN_CLAUSE = '[^，。！？,.!?；]';
const CLAUSE_START = '(?<![一-鿿])';
const CLAUSE_END = '(?![一-鿿])';
const DAY = '(?:今天|明天|昨天|每天|今年|明年|去年|周末)';
const PLACE =
  '(?:北京|上海|中国|美国|英国|日本|学校|大学|商店|公司|银行|医院|饭馆|餐厅|食堂|图书馆|家里|家)';
const ACTIVITY =
  '(?:吃饭|工作|学习|看书|上班|睡觉|看电视|看电影|学中文|学汉语)';
const ADJECTIVE = '(?:高兴|开心|漂亮|聪明|便宜|[忙累饿渴高冷热难贵])';
const NUMBER = '[一两三四五六七八九十几\\d]+';
const DURATION = `(?:${NUMBER}|半)(?:年|天|个月|个?小时|分钟)`;
const COUNT = '(?<=[有买要了])([一两三四五六七八九十几])';

const RULES_BY_NOTE_TITLE = {
  '了 after a verb': [[`(常常|经常|总是)([去吃看喝买])了(?!解)`, '$1$2']],
  '过 for experience': [
    [`${CLAUSE_START}(${PRONOUN})不([去吃看听见喝])过(?![去来])`, '$1没$2过'],
  ],
  '不 and 没': [
    [`(${PRONOUN}|${DAY}|${PLACE}|[这那][儿里])不有(?!趣|名|意思)`, '$1没有'],
    [`(${PRONOUN}|这|那)没是`, '$1不是'],
    [
      `(${PRONOUN}${DAY}?没有?[去吃看买做喝写])了(?=[一-鿿])(?![解吧吗呢啊])`,
      '$1',
    ],
    [`(${PRONOUN}昨天|昨天${PRONOUN})不([去来吃看买])`, '$1没$2'],
  ],
  '的, 得 and 地': [
    ['([跑走])的((?:很|非常|太|真)[快慢])', '$1得$2'],
    ['(睡|起)的((?:很|非常|太|真)[好早晚])', '$1得$2'],
  ],
  'Degree complements': [
    [
      `${CLAUSE_START}(${PRONOUN})([说写唱做开])(中文|汉语|英语|汉字|歌|饭|车)得?((?:很|非常)[好快慢])${CLAUSE_END}`,
      '$1$2$3$2得$4',
    ],
  ],
  'How long something lasts': [
    [`(学习|学|看)(中文|汉语|英语|电视)了(${DURATION})`, '$1了$3$2'],
    [`(学习|学|看)了(中文|汉语|英语|电视)(${DURATION})`, '$1了$3$2'],
  ],
  'How many times': [
    [
      `([吃去看喝])(火锅|饺子|咖啡|电影|${PLACE})([了过])(${NUMBER}[次遍])`,
      '$1$3$4$2',
    ],
  ],
  'Separable verbs': [
    [`(见面|结婚|聊天)(了?)(${PRONOUN})${CLAUSE_END}`, '跟$3$1$2'],
    [`帮忙(${PRONOUN})(?=吗|${CLAUSE_END})`, '帮$1'],
  ],
  'Time and place come before the verb': [
    [
      `${CLAUSE_START}(${PRONOUN}${DAY}?)(${ACTIVITY})(在${PLACE})${CLAUSE_END}`,
      '$1$3$2',
    ],
    [
      `${CLAUSE_START}(${PRONOUN})([要想会]?(?:[去来回]了?${PLACE}|去?${ACTIVITY})了?)(${DAY})${CLAUSE_END}`,
      '$1$3$2',
    ],
  ],
  'Adjectives take 很, not 是': [
    [
      `${CLAUSE_START}(${PRONOUN}|今天|天气|中文)是很?(${ADJECTIVE}|好)(?![一-鿿，])`,
      '$1很$2',
    ],
  ],
  '把 sentences': [
    [`(把(?:门|窗户))关${CLAUSE_END}`, '$1关上'],
    [`(把(?:作业|饭|书|水|药|苹果)[吃看做写喝])${CLAUSE_END}`, '$1完'],
    [`(把${IN_CLAUSE}{1,4}?)(没有?)([吃看做写喝]完)`, '$2$1$3'],
  ],
  'Comparing with 比': [
    [`(比(?:${PRONOUN}|${DAY}|${PLACE}|[这那]个))(?:很|非常)`, '$1'],
  ],
  'Yes-or-no questions': [
    [
      `${CLAUSE_START}(${PRONOUN}(是|有|去|要|想|会|喜欢)[不没]\\2${IN_CLAUSE}*)吗`,
      '$1',
    ],
  ],
  'Question words stay in place': [
    [
      `${CLAUSE_START}(${PRONOUN}(?:叫什么名字|是谁|[去在住]哪[儿里]|几岁))吗`,
      '$1',
    ],
  ],
  'Measure words': [
    [`${COUNT}个?书(?![包店架房柜桌签法呆])`, '$1本书'],
    [`${COUNT}个?([猫狗])${CLAUSE_END}`, '$1只$2'],
    [
      `(?<=[有买要了])([两三四五六七八九十])(朋友|苹果|老师|哥哥|姐姐|弟弟|妹妹)`,
      '$1个$2',
    ],
  ],
  '二 and 两': [['(?<![十第零一])二([个本张条只件杯岁])', '两$1']],
  '就 and 才': [[`(点才(?:起床|睡觉|回家|来|到))了${CLAUSE_END}`, '$1']],
  '再 and 又': [
    [`昨天再(${IN_CLAUSE}{1,6}了)`, '昨天又$1'],
    [`明天又([来去])${CLAUSE_END}`, '明天再$1'],
  ],
  '还是 and 或者': [
    [
      `${CLAUSE_START}(你(?:想|要|喜欢|喝|吃)[^，。？吗]{1,4})或者([^，。？吗]{1,4}[？?])`,
      '$1还是$2',
    ],
  ],
  '有点儿 and 一点儿': [
    [
      `(${PRONOUN}|${DAY}|[这那]个)一点(儿?${ADJECTIVE})${CLAUSE_END}`,
      '$1有点$2',
    ],
  ],
  '也 and 都': [[`${CLAUSE_START}([也都])(${PRONOUN})`, '$2$1']],
  '和 joins nouns, not sentences': [
    [`[，,]和(${PRONOUN})也?(?=喜欢|很|想|是)`, '，$1也'],
  ],
  '越来越, 一边 and 又…又': [['越来越(?:很|非常)', '越来越']],
  '从, 离 and 到': [[`从(${PLACE}|这[儿里])(很[远近])${CLAUSE_END}`, '离$1$2']],
  '给, 对 and 让': [
    [
      `${CLAUSE_START}(${PRONOUN})(很?感兴趣)((?![的吗了吧呢])[一-鿿]{2,4})${CLAUSE_END}`,
      '$1对$3$2',
    ],
  ],
};

/** Applies every matching rule to a sentence in simplified characters. */
export const correctCommonErrors = sentence => {
  let corrected = sentence;
  const noteTitles = new Set();
  for (const [noteTitle, rules] of Object.entries(RULES_BY_NOTE_TITLE)) {
    for (const [pattern, replacement] of rules) {
      const replaced = corrected.replace(new RegExp(pattern, 'g'), replacement);
      if (replaced !== corrected) noteTitles.add(noteTitle);
      corrected = replaced;
    }
  }
  return {corrected, noteTitles};
};
