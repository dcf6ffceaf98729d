export const SENTENCE_NOTES = [
  {
    title: 'Time and place come before the verb',
    words: ['在'],
    topic: /word order|sentence structure|time (word|expression|phrase)|语序/,
    text: 'The usual order is subject, time, place, verb, object. Unlike in English, when and where come before the verb. The time may also open the sentence.',
    examples: [
      '我**明天**去上海。 I am going to Shanghai tomorrow.',
      '她**每天在图书馆**学习。 She studies in the library every day.',
    ],
  },
  {
    title: 'Adjectives take 很, not 是',
    words: ['很', '是'],
    topic: /\bhen\b|adjective|形容词/,
    text: '是 links two nouns. An adjective needs no 是: put 很 before it, which here hardly means "very". A bare adjective suggests a comparison.',
    examples: ['我**很**忙。 I am busy.', '他**是**医生。 He is a doctor.'],
  },
  {
    title: '把 sentences',
    words: ['把'],
    topic: /\bba (sentence|construction|structure)|把字句/,
    pattern: /(?<![一两这那几])把/,
    text: '把 moves a known object before the verb, to say what is done to it. The verb cannot stand bare: add a result, a place or 了. 不, 没 and 别 go before 把.',
    examples: [
      '请**把**门关上。 Please close the door.',
      '我**把**手机放在桌子上了。 I put the phone on the table.',
    ],
  },
  {
    title: '被 and the passive',
    words: ['被'],
    topic: /\bbei\b|passive|被字句|被动/,
    pattern: /被(?!子)/,
    text: 'The thing affected comes first, then 被, the doer (which may be left out) and a verb with its result. It is used less than the English passive, most often for something unwelcome.',
    examples: [
      '蛋糕**被**弟弟吃完了。 The cake was eaten up by my little brother.',
      '我的伞**被**拿走了。 My umbrella has been taken.',
    ],
  },
  {
    title: 'Comparing with 比',
    words: ['比', '更', '最'],
    topic:
      /\bbi\b|compar(ison|ative)|compare (two )?(things|people)|er than\b|superlative|比字句|比较句/,
    pattern: /比(?![较如赛])/,
    text: 'Say A 比 B and then the adjective, never with 很 or 非常. The size of the gap follows the adjective. For "not as…as", use A 没有 B. 更 is "even more" and 最 "most".',
    examples: [
      '今天**比**昨天冷多了。 Today is much colder than yesterday.',
      '我**没有**他高。 I am not as tall as he is.',
    ],
  },
  {
    title: 'Saying that things are alike',
    words: ['一样', '像'],
    topic: /the same as|as \w+ as\b|\byiyang\b/,
    pattern: /[跟和].{1,6}一样/,
    text: 'A 跟 B 一样 means that the two are the same, and an adjective after it says in what way. The negative is 不一样.',
    examples: [
      '她**跟**我**一样**大。 She is the same age as me.',
      '这个**跟**那个**不一样**。 This one is different from that one.',
    ],
  },
  {
    title: 'Yes-or-no questions',
    words: ['吗'],
    topic: /\bma\b|yes.{1,4}no\b|(ask|form|make) (a )?questions?|疑问句/,
    text: 'Add 吗 to a statement, or say the verb and then its negative. Use one or the other, never both. Answer by repeating the verb.',
    examples: [
      '你喝茶**吗**？ Do you drink tea?',
      '你**去不去**？ Are you going or not?',
    ],
  },
  {
    title: 'Question words stay in place',
    words: ['谁', '哪儿', '哪里'],
    topic: /question words?|疑问词/,
    text: 'A question word stands where its answer will stand, and the sentence takes no 吗. Before 都 it means "any" or "every".',
    examples: [
      '你想去**哪儿**？ Where do you want to go?',
      '他**什么都**吃。 He eats anything.',
    ],
  },
  {
    title: '吧, 呢 and 啊',
    words: ['吧', '呢', '啊'],
    topic:
      /\b(ba|ne)\b(?! (sentence|construction|structure))|(final|modal) particle|suggestion|语气词/,
    text: '吧 makes a suggestion or checks a guess. 呢 asks "and what about…?" or "where is…?". 啊 adds warmth or surprise.',
    examples: [
      '我们走**吧**。 Let us go.',
      '我喝茶，你**呢**？ I am having tea. And you?',
    ],
  },
  {
    title: '有 and 在 for where things are',
    words: ['有', '在'],
    topic: /there (is|are)["'”’?]|say .?there (is|are)|existence|location|存现/,
    text: 'Start with the place and use 有 to say what is there. Start with a known thing and use 在 to say where it is. An ordinary noun needs 上, 里 or the like to become a place.',
    examples: [
      '桌子上**有**一本书。 There is a book on the table.',
      '你的书**在**桌子上。 Your book is on the table.',
    ],
  },
];
