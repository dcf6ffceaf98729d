export const WORD_CHOICE_NOTES = [
  {
    title: 'Measure words',
    words: ['个', '本', '张', '条', '件', '位'],
    topic: /measure words?|classifier|量词/,
    text: 'A measure word goes between a number, 这 or 那 and the noun. 个 is the general one; 本 is for books, 张 for flat things, 条 for long things, 只 for animals, and 件 for clothes and matters.',
    examples: [
      '我有三**本**书。 I have three books.',
      '那**只**猫很可爱。 That cat is cute.',
    ],
  },
  {
    title: '二 and 两',
    words: ['二', '两'],
    topic: /\bliang\b|words for .?two/,
    text: 'Use 两 for two of something, before a measure word. Use 二 for counting, in ordinals, and in numbers such as 十二 and 二十.',
    examples: [
      '我有**两**个姐姐。 I have two older sisters.',
      '他住在**二**楼。 He lives on the second floor.',
    ],
  },
  {
    title: '会, 能 and 可以',
    words: ['会', '能', '可以'],
    topic: /\b(hui|neng|keyi)\b|(say|for) .?can\b|modal verb|permission|能愿/,
    text: '会 is a skill that you have learned. 能 is being able to, given your strength or the circumstances. 可以 is being allowed to. "Must not" is usually 不能.',
    examples: [
      '我**会**游泳，但是今天不**能**去。 I can swim, but I cannot go today.',
      '这里**可以**拍照吗？ May I take photos here?',
    ],
  },
  {
    title: '想 and 要',
    words: ['想', '要', '想要'],
    topic: /\b(xiang|yao)\b|(say|for) .?(want|would like)/,
    text: '想 before a verb is "would like to". 要 is firmer, and can take a noun. To decline, say 不想: 不要 before a verb usually means "do not!". 想 before a person is "to miss".',
    examples: [
      '我**想**学做中国菜。 I would like to learn Chinese cooking.',
      '我**要**一杯水。 I want a glass of water.',
    ],
  },
  {
    title: '就 and 才',
    words: ['就', '才'],
    topic: /\b(jiu|cai)\b|not until/,
    text: 'After a time, 就 means sooner or more easily than expected, and often takes 了. 才 means later or with more effort, and takes no 了.',
    examples: [
      '他六点**就**起床了。 He was up as early as six.',
      '他十点**才**起床。 He did not get up until ten.',
    ],
  },
  {
    title: '再 and 又',
    words: ['再', '又'],
    topic: /(say|for) .?again/,
    text: 'Both mean "again". 再 is for a repeat that has not happened yet. 又 is for one that has, and usually takes 了.',
    examples: [
      '我明天**再**来。 I will come again tomorrow.',
      '他今天**又**迟到了。 He was late again today.',
    ],
  },
  {
    title: '还是 and 或者',
    words: ['还是', '或者'],
    topic: /\b(haishi|huozhe)\b|(say|for) .?or\b/,
    text: '还是 asks someone to choose between options. 或者 lists options in a statement.',
    examples: [
      '你喝茶**还是**咖啡？ Will you have tea or coffee?',
      '周六**或者**周日都可以。 Saturday or Sunday is fine.',
    ],
  },
  {
    title: '有点儿 and 一点儿',
    words: ['有点', '有点儿', '一点', '一点儿'],
    topic: /\b(youdian|yidian)r?\b|(say|for) .?a (little|bit)/,
    text: '有点儿 goes before an adjective and is a mild complaint. 一点儿 goes after an adjective to compare or ask, or before a noun for a small amount.',
    examples: [
      '我**有点儿**累。 I am a bit tired.',
      '请说慢**一点儿**。 Please speak a little more slowly.',
    ],
  },
  {
    title: '知道, 认识 and 了解',
    words: ['知道', '认识', '了解'],
    topic: /\b(zhidao|renshi|liaojie)\b|(say|for) .?(to )?know/,
    text: '知道 is to know a fact. 认识 is to have met a person, or to recognise a character or a road. 了解 is to know in depth.',
    examples: [
      '我**知道**他的名字，但是不**认识**他。 I know his name, but I have not met him.',
      '她很**了解**中国历史。 She knows Chinese history well.',
    ],
  },
  {
    title: '几 and 多少',
    words: ['几', '多少'],
    topic: /\b(ji|duoshao)\b|(say|ask) .?how (many|much)/,
    text: '几 expects a small number and needs a measure word. 多少 asks about any amount, and the measure word may be left out.',
    examples: [
      '你要**几**张票？ How many tickets do you want?',
      '这个**多少**钱？ How much is this?',
    ],
  },
  {
    title: '刚 and 刚才',
    words: ['刚', '刚才', '刚刚'],
    topic: /\bgang(cai)?\b|just now/,
    text: '刚 goes straight before the verb, for whatever feels recent, even last month. 刚才 is a time word for a few minutes ago, and can open the sentence.',
    examples: [
      '我**刚**搬到北京。 I have just moved to Beijing.',
      '**刚才**谁来了？ Who came just now?',
    ],
  },
  {
    title: 'Tone changes',
    words: [],
    topic: /sandhi|tones? change|change\w* (its )?tone|third tones?|变调|声调/,
    text: 'A third tone before another third tone is said as a second. 不 takes the second tone before a fourth. 一 takes the second tone before a fourth and the fourth before the others, but keeps its first in counting and ordinals.',
    examples: [
      '我**很好**。 I am fine.',
      '我们**一起**去，**不要**迟到。 We are going together, so do not be late.',
    ],
  },
];
