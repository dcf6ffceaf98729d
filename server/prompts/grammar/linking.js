export const LINKING_NOTES = [
  {
    title: '也 and 都',
    words: ['也', '都'],
    topic: /\b(ye|dou)\b|(say|for) .?(also|both|all)\b/,
    text: '也 (also) and 都 (all) go after the subject and before the verb, never first or last. Together the order is 也都. 都不 is "none", and 不都 "not all".',
    examples: [
      '我**也**喜欢猫。 I like cats too.',
      '我们**都**是学生。 We are all students.',
    ],
  },
  {
    title: '和 joins nouns, not sentences',
    words: ['跟', '而且'],
    topic:
      /(say|for) .?and\b|(^|[^\p{Script=Han}])和([^\p{Script=Han}“"「]|$)/u,
    text: '和 and 跟 join nouns. Between clauses use a comma, with 也, 还, 而且 or 然后 if needed.',
    examples: [
      '我买了苹果**和**香蕉。 I bought apples and bananas.',
      '我喜欢唱歌，**也**喜欢跳舞。 I like singing, and I like dancing.',
    ],
  },
  {
    title: 'Because and although',
    words: ['因为', '所以', '虽然', '但是', '可是'],
    topic:
      /\b(yinwei|suoyi|suiran|danshi)\b|(say|for) .?(because|although|but)\b|conjunction|关联词/,
    pattern: /虽然|因为/,
    text: 'Chinese marks both halves of the sentence: 因为…所以 for a cause and its result, and 虽然…但是 for a contrast. Keep 但是, though English would drop "but".',
    examples: [
      '**因为**下雨，**所以**我们没出门。 We stayed in because it rained.',
      '**虽然**很难，**但是**很有意思。 Although it is hard, it is interesting.',
    ],
  },
  {
    title: 'If and as soon as',
    words: ['如果', '要是', '的话', '只要'],
    topic: /\bruguo\b|conditional|(say|for) .?if\b|as soon as|条件句/,
    pattern: /如果|要是/,
    text: 'The condition comes first, with 如果 or 要是. The result takes 就, after its subject. 一…就 means "as soon as".',
    examples: [
      '**如果**你有空，我们**就**去爬山。 If you are free, we will go hiking.',
      '我**一**到家**就**给你打电话。 I will call you as soon as I get home.',
    ],
  },
  {
    title: 'Before, after and when',
    words: ['以前', '以后', '的时候', '后来'],
    topic: /\b(yiqian|yihou|shihou)\b|(say|for) .?(before|after|when)\b/,
    text: '以前, 以后 and 的时候 follow the event that they refer to, the reverse of English, and that clause comes first. 后来, "afterwards", is only for the past.',
    examples: [
      '吃饭**以前**要洗手。 Wash your hands before eating.',
      '我上大学**的时候**住在南京。 I lived in Nanjing when I was at university.',
    ],
  },
  {
    title: '越来越, 一边 and 又…又',
    words: ['越', '越来越', '一边'],
    topic: /more and more|the more\b|at the same time|\b(yue|yibian)\b/,
    text: '越来越 is "more and more", and takes no 很. 越 A 越 B is "the more A, the more B". 一边…一边 joins two actions done at once, and 又…又 two qualities.',
    examples: [
      '天气**越来越**热了。 It is getting hotter and hotter.',
      '他**一边**走路**一边**听音乐。 He listens to music as he walks.',
    ],
  },
  {
    title: '从, 离 and 到',
    words: ['从', '离', '往'],
    topic: /\b(cong|li)\b|distance|far from|(say|for) .?from\b/,
    text: '从 marks where a movement or a period starts, and 到 where it ends. 离 gives the distance between two points, with no movement.',
    examples: [
      '我**从**九点工作**到**五点。 I work from nine to five.',
      '我家**离**地铁站很近。 My home is close to the metro station.',
    ],
  },
  {
    title: '给, 对 and 让',
    words: ['给', '对', '让'],
    topic: /\b(gei|dui|rang)\b|preposition|causative|interested in|介词/,
    text: '给 (to, for) and 对 (towards, about) come before the verb, with their object. 让 is to let or make someone do something.',
    examples: [
      '我**对**书法很感兴趣。 I am interested in calligraphy.',
      '妈妈**让**我**给**她打电话。 Mum asked me to call her.',
    ],
  },
  {
    title: '连…都 and 除了',
    words: ['连', '除了'],
    topic: /\b(lian|chule)\b|(say|for) .?(even|except|besides)\b/,
    pattern: /连.{1,6}[都也]|除了/,
    text: '连…都 means "even". 除了 with 都 means "except", and with 还 or 也 it means "besides".',
    examples: [
      '他忙得**连**饭**都**没吃。 He was so busy that he did not even eat.',
      '**除了**中文，她**还**会说法语。 Besides Chinese, she speaks French.',
    ],
  },
];
