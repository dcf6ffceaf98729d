export const COMPLEMENT_NOTES = [
  {
    title: '的, 得 and 地',
    words: ['的', '得', '地'],
    topic: /\bde\b|possessi|adverb/,
    text: 'All three are said "de". 的 comes before a noun and links it to its owner or description. 地 comes before a verb and gives the manner. 得 comes after a verb and says how well it is done.',
    examples: [
      '这是我**的**杯子。 This is my cup.',
      '她高兴**地**笑了。 She smiled happily.',
      '他跑**得**很快。 He runs fast.',
    ],
  },
  {
    title: 'Degree complements',
    words: ['得'],
    topic: /degree|complements?\b|how well|程度|补语/,
    pattern: /(?<![觉记])得(很|非常|不太|真|太)/,
    text: 'To say how well something is done, put 得 and an adjective straight after the verb. If the verb has an object, repeat the verb or move the object forward.',
    examples: [
      '你说中文**说得很好**。 You speak Chinese well.',
      '他汉字**写得很漂亮**。 He writes characters beautifully.',
    ],
  },
  {
    title: 'Result complements',
    words: ['完', '看见', '听懂', '找到'],
    topic: /result(ative)?\b|complements?\b|结果|补语/,
    pattern: /[吃做看写]完|[听看]懂|[找买]到/,
    text: 'A second word after the verb gives its outcome: 完 finished, 到 reached, 懂 understood, 见 perceived, 错 wrongly. Nothing comes between the two. Negate with 没.',
    examples: [
      '我找**到**钥匙了。 I have found the key.',
      '作业还没写**完**。 The homework is not finished yet.',
    ],
  },
  {
    title: 'Direction complements',
    words: ['起来', '出来', '下去', '进来', '过来', '出去'],
    topic: /direction(al)?\b|complements?\b|趋向|补语/,
    text: 'After a verb, 来 means towards the speaker and 去 away. 上, 下, 进, 出, 回 and 过 can go before them, and a place goes before 来 or 去. 起来 also means "start to", and 下去 "go on".',
    examples: [
      '请把箱子拿**上来**。 Please bring the box up.',
      '他跑**回**家**去**了。 He ran back home.',
    ],
  },
  {
    title: 'Potential complements',
    words: ['不了', '得了', '听不懂', '看不懂', '听得懂'],
    topic: /potential|complements?\b|可能(?=补语)|补语/,
    pattern: /[听看吃做找买睡][得不][懂见完到起着了]/,
    text: 'Put 得 or 不 between a verb and its result to say whether the result can be reached. 不能 would suggest that it is not allowed.',
    examples: [
      '你听**得懂**吗？ Can you understand it?',
      '菜太多了，我们吃**不完**。 There is too much food for us to finish.',
    ],
  },
  {
    title: 'How long something lasts',
    words: ['多久', '小时'],
    topic:
      /duration|how long|for \w+ (hours?|days?|weeks?|months?|years?)|时量/,
    text: 'A length of time goes after the verb and before its object, with no word for "for". A second 了 at the end means that it is still going on.',
    examples: [
      '我看了**两个小时**电视。 I watched television for two hours.',
      '我学了**三年**中文了。 I have been learning Chinese for three years.',
    ],
  },
  {
    title: 'How many times',
    words: ['次', '遍'],
    topic: /how many times|twice|\w+ times\b|动量/,
    text: 'A count of times follows the verb and its 了 or 过, and usually comes before the object. 次 counts occasions; 遍 means all the way through.',
    examples: [
      '我上周吃**了两次**饺子。 I had dumplings twice last week.',
      '请再说**一遍**。 Please say it again.',
    ],
  },
  {
    title: 'Separable verbs',
    words: ['见面', '结婚', '帮忙'],
    topic: /separable|verb-object|离合/,
    text: 'Words such as 见面, 结婚 and 帮忙 already hold an object, so no other may follow. Bring the person in with 跟, or put them in the middle, where 了, 过 and counts also go.',
    examples: [
      '我明天**跟他见面**。 I am meeting him tomorrow.',
      '你能**帮**我一个**忙**吗？ Can you do me a favour?',
    ],
  },
  {
    title: 'Doing something briefly',
    words: ['一下', '看看', '试试'],
    topic:
      /reduplicat|doubl\w+ (a |the )?verbs?|verbs? (is |are )?(doubled|repeated)|soften|\byixia\b|重叠/,
    text: 'Doubling a verb, or adding 一下, makes the action brief and casual. It is the everyday way to soften a request.',
    examples: [
      '你**尝尝**这个。 Have a taste of this.',
      '请等**一下**。 Wait a moment, please.',
    ],
  },
];
