export const ASPECT_NOTES = [
  {
    title: '了 after a verb',
    words: ['了'],
    topic: /\ble\b|past tense|completed action|过去时/,
    pattern: /了[一两三四五六七八九十几很]/,
    text: 'Straight after a verb, 了 shows that the action is complete, usually with a count or a specific object. It is not a past tense: habits and states in the past take no 了.',
    examples: [
      '我买**了**三本书。 I bought three books.',
      '我下**了**课就去找你。 I will come and find you once class is over.',
    ],
  },
  {
    title: '了 at the end of a sentence',
    words: ['了'],
    topic: /\ble\b|change of state|no longer|anymore/,
    pattern: /(?<=[一-鿿])(?<!太.{1,2})了吗?(?![一-鿿])/,
    text: 'At the end of a sentence, 了 reports a new situation: something is so now that was not before. 不…了 means "no longer".',
    examples: [
      '天黑**了**。 It has got dark.',
      '他不喝咖啡**了**。 He no longer drinks coffee.',
    ],
  },
  {
    title: '过 for experience',
    words: ['过'],
    topic: /\bguo\b|experience|have you ever|never been/,
    pattern: /[去吃看听学见喝住]过(?![去来])/,
    text: 'After a verb, 过 says that something has happened at least once in your life. The negative is 没…过, and 过 stays. Use 了 instead for what happened on one occasion.',
    examples: [
      '我去**过**成都。 I have been to Chengdu.',
      '她**没**吃**过**火锅。 She has never had hotpot.',
    ],
  },
  {
    title: '着 for a continuing state',
    words: ['着'],
    topic: /\bzhe\b|continuing state/,
    pattern: /[开关穿坐站躺拿挂笑]着/,
    text: 'After a verb, 着 describes a state that lasts, such as an open door or clothes being worn. Before a second verb it says how that action is done. For an action in progress, use 在.',
    examples: [
      '窗户开**着**。 The window is open.',
      '他站**着**吃早饭。 He eats breakfast standing up.',
    ],
  },
  {
    title: '在 for an action in progress',
    words: ['在', '正在'],
    topic: /progressive|continuous|in progress|-ing\b|\bzhengzai\b|进行时/,
    pattern: /正在/,
    text: 'Put 在 or 正在 before a verb for an action that is going on, now or at some moment in the past. 呢 may end the sentence. It does not go with 了.',
    examples: [
      '我**在**做饭。 I am cooking.',
      '你来的时候，我们**正在**开会。 We were in a meeting when you came.',
    ],
  },
  {
    title: 'Talking about the future',
    words: ['快要', '就要', '打算'],
    topic: /future|going to\b|about to\b|将来时/,
    pattern: /快要?.{1,4}了/,
    text: 'A time word is often enough for the future. Add 要 or 打算 for a plan, 会 for a prediction or a promise, and 快要…了 for what is about to happen.',
    examples: [
      '我下个月**要**搬家。 I am moving house next month.',
      '电影**快要**开始**了**。 The film is about to start.',
    ],
  },
  {
    title: '不 and 没',
    words: ['不', '没', '没有'],
    topic: /\b(bu|mei|meiyou)\b|negat(e|ive|ion)|否定/,
    text: '不 negates habits, wishes, adjectives and the future. 没 says that something did not happen or has not happened yet, and it replaces 了. 有 always takes 没, and 是 always takes 不.',
    examples: [
      '我**不**吃肉。 I do not eat meat.',
      '我今天**没**吃早饭。 I did not have breakfast today.',
      '我**没有**时间。 I have no time.',
    ],
  },
  {
    title: '是…的 for the details of a past event',
    words: [],
    topic: /\bshi\W+de\b|是\s*[….~—-]+\s*的/,
    pattern: /是.{1,8}[来去买学生识]的/,
    text: 'When both speakers know that something happened, 是…的 picks out when, where, how or with whom. 是 goes before that detail and 的 at the end. Leave out 了.',
    examples: [
      '我**是**坐高铁来**的**。 I came by high-speed train.',
      '你们**是**在哪儿认识**的**？ Where did you meet?',
    ],
  },
];
