# Model-written additions to each grammar note, by title, for the fallback tutor.
了 after a verb:
  summary: Verb + 了 means the action is done.
  chineseText: “了”放在动词后面，表示动作完成。它不是过去时，过去的习惯和状态不用“了”。
  examples:
    - 她喝**了**两杯咖啡。 She drank two cups of coffee.
    - 我们看**了**一部电影。 We watched a film.
    - 吃**了**饭再走吧。 Eat first, and then go.
了 at the end of a sentence:
  summary: 了 at the very end means something has changed.
  chineseText: 句子最后的“了”表示情况变了。“不……了”表示以前做，现在不做。
  examples:
    - 下雨**了**。 It has started to rain.
    - 我饿**了**。 I am hungry now.
    - 她会开车**了**。 She can drive now.
过 for experience:
  summary: Verb + 过 means "have done it before".
  chineseText: “过”放在动词后面，表示有这种经历。否定用“没”，“过”要保留。
  examples:
    - 你学**过**日语吗？ Have you ever studied Japanese?
    - 我看**过**这部电影。 I have seen this film before.
    - 他**没**坐**过**飞机。 He has never been on a plane.
着 for a continuing state:
  summary: Verb + 着 means it stays that way.
  chineseText: “着”放在动词后面，表示状态持续。动作正在进行，要用“在”。
  examples:
    - 她穿**着**一件红毛衣。 She is wearing a red jumper.
    - 灯还亮**着**。 The light is still on.
    - 别躺**着**看书。 Do not read lying down.
在 for an action in progress:
  summary: 在 + verb is like "-ing".
  chineseText: “在”或“正在”放在动词前面，表示动作正在进行。它们不和“了”一起用。
  examples:
    - 你**在**看什么？ What are you looking at?
    - 孩子**在**睡觉。 The child is sleeping.
    - 外面**正在**下雪。 It is snowing outside.
Talking about the future:
  summary: Say when it will happen. The verb does not change.
  chineseText: 说将来的事，常常有时间词就够了。计划用“要”或“打算”，预测用“会”。
  examples:
    - 明天**会**下雨。 It will rain tomorrow.
    - 你**打算**什么时候走？ When do you plan to leave?
    - 火车**快要**到**了**。 The train is about to arrive.
不 and 没:
  summary: 不 is "do not" or "will not". 没 is "did not" or "have not".
  chineseText: “不”否定习惯、意愿和将来的事。“没”表示事情没有发生，后面不用“了”。“有”只能用“没”来否定。
  examples:
    - 他**不**抽烟。 He does not smoke.
    - 她昨天**没**来。 She did not come yesterday.
    - 我明天**不**上班。 I am not working tomorrow.
是…的 for the details of a past event:
  summary: Wrap the when, where or how in 是 and 的.
  chineseText: “是……的”强调已经发生的事的时间、地点或方式。句子里不用“了”。
  examples:
    - 他**是**昨天到**的**。 It was yesterday that he arrived.
    - 这**是**在网上买**的**。 This was bought online.
    - 你**是**怎么知道**的**？ How did you find out?
的, 得 and 地:
  summary: 的 goes before a thing, 地 before an action, and 得 after an action.
  chineseText: “的”用在名词前面。“地”用在动词前面，表示方式。“得”用在动词后面，表示做得怎么样。
  examples:
    - 他是我**的**老师。 He is my teacher.
    - 请慢慢**地**说。 Please say it slowly.
    - 她唱**得**很好。 She sings well.
Degree complements:
  summary: Verb + 得 + how well.
  chineseText: 说做得怎么样，要在动词后面加“得”和形容词。动词有宾语时，要重复动词，或者把宾语放到前面。
  examples:
    - 我昨天睡**得很晚**。 I went to bed late yesterday.
    - 他开车开**得太快**。 He drives too fast.
    - 我们玩**得很开心**。 We had a great time.
Result complements:
  summary: The first word is the action, and the second is how it ended.
  chineseText: 结果补语紧跟在动词后面，表示动作的结果。否定用“没”。
  examples:
    - 我听**懂**了。 I understood.
    - 你写**错**了。 You wrote it wrong.
    - 我没看**见**他。 I did not see him.
Direction complements:
  summary: After a verb, 来 is towards you and 去 is away from you.
  chineseText: 动词后面的“来”表示靠近说话人，“去”表示离开说话人。地点放在“来”或“去”的前面。
  examples:
    - 快**进来**吧。 Come on in.
    - 他走**出去**了。 He walked out.
    - 请站**起来**。 Please stand up.
Potential complements:
  summary: 得 in the middle means "can", and 不 means "cannot".
  chineseText: 在动词和结果中间加“得”或“不”，表示能不能做到。
  examples:
    - 我看**不懂**这个菜单。 I cannot read this menu.
    - 我睡**不着**。 I cannot get to sleep.
    - 你吃**得完**吗？ Can you finish it?
How long something lasts:
  summary: Verb first, then how long, then the object.
  chineseText: 时间的长短放在动词后面、宾语前面。句子最后再加“了”，表示还在继续。
  examples:
    - 我睡了**八个小时**。 I slept for eight hours.
    - 她等了**十分钟**。 She waited for ten minutes.
    - 我们坐了**一天**火车。 We were on the train for a day.
How many times:
  summary: Verb first, then how many times, then the object.
  chineseText: 次数放在动词和“了”“过”的后面，一般在宾语前面。“遍”表示从头到尾。
  examples:
    - 我去过**三次**北京。 I have been to Beijing three times.
    - 这本书我看了**两遍**。 I read this book twice.
    - 再试**一次**吧。 Try once more.
Separable verbs:
  summary: These verbs cannot have a person after them. Put the person before, with 跟.
  chineseText: “见面”“结婚”“帮忙”是离合词，后面不能再加宾语。可以用“跟”引出对象。
  examples:
    - 她要**跟**他**结婚**。 She is going to marry him.
    - 我们**见**过一次**面**。 We have met once.
    - 我喜欢**跟**朋友**聊天**。 I like chatting with friends.
Doing something briefly:
  summary: Say the verb twice, or add 一下, to sound relaxed.
  chineseText: 动词重叠或者加“一下”，表示时间短，语气也更客气。
  examples:
    - 让我**想想**。 Let me think.
    - 我可以**试试**吗？ May I try it?
    - 你看**一下**。 Take a look.
Time and place come before the verb:
  summary: Who, when, where, and then what they do.
  chineseText: 一般的语序是：主语、时间、地点、动词、宾语。时间和地点要放在动词前面。
  examples:
    - 我**七点**起床。 I get up at seven.
    - 他**在银行**工作。 He works at a bank.
    - 我们**晚上在家**吃饭。 We eat at home in the evening.
Adjectives take 很, not 是:
  summary: Use 是 before a noun, and 很 before an adjective.
  chineseText: 形容词前面一般不用“是”，要用“很”。“是”用来连接两个名词。
  examples:
    - 今天**很**冷。 It is cold today.
    - 她**很**聪明。 She is clever.
    - 这**是**我妹妹。 This is my younger sister.
把 sentences:
  summary: 把 + the thing + what you do to it.
  chineseText: “把”把宾语放到动词前面，说明怎么处理它。动词后面要有结果、地点或者“了”。否定词放在“把”前面。
  examples:
    - 我**把**作业做完了。 I have finished the homework.
    - 请**把**书给我。 Please give me the book.
    - 别**把**钥匙忘了。 Do not forget the keys.
被 and the passive:
  summary: 被 is like "was … by".
  chineseText: 被字句的顺序是：受影响的人或东西、“被”、做动作的人、动词和结果。它常用来说不好的事。
  examples:
    - 我的自行车**被**偷了。 My bicycle was stolen.
    - 杯子**被**猫打破了。 The cup was broken by the cat.
    - 他**被**老师批评了。 He was told off by the teacher.
Comparing with 比:
  summary: A 比 B + adjective, with no 很.
  chineseText: 比字句的形容词前面不能用“很”或“非常”。差别的大小放在形容词后面。
  examples:
    - 他**比**我大两岁。 He is two years older than me.
    - 地铁**比**公交车快。 The metro is faster than the bus.
    - 这个**比**那个**更**贵。 This one is even dearer than that one.
Saying that things are alike:
  summary: A 跟 B 一样 means they are the same.
  chineseText: “跟……一样”表示两个东西相同，后面可以加形容词。否定说“不一样”。
  examples:
    - 今天**跟**昨天**一样**热。 Today is as hot as yesterday.
    - 我的手机**跟**你的**一样**。 My phone is the same as yours.
    - 他**跟**爸爸**一样**高。 He is as tall as his father.
Yes-or-no questions:
  summary: Put 吗 at the end to make a question.
  chineseText: 在句子最后加“吗”，或者用“去不去”这样的形式。两种问法不能一起用。
  examples:
    - 你是学生**吗**？ Are you a student?
    - 你**忙不忙**？ Are you busy?
    - 你**有没有**时间？ Do you have time?
Question words stay in place:
  summary: Put the question word where the answer will go.
  chineseText: 疑问词放在答案的位置上，句子最后不加“吗”。
  examples:
    - 他是**谁**？ Who is he?
    - 你想吃**什么**？ What do you want to eat?
    - 你**什么时候**回来？ When are you coming back?
吧, 呢 and 啊:
  summary: 吧 is "let's", 呢 is "what about", and 啊 adds feeling.
  chineseText: “吧”表示建议或猜测。“呢”用来接着问。“啊”让语气更亲切。
  examples:
    - 你是新来的**吧**？ You are new here, right?
    - 我的手机**呢**？ Where is my phone?
    - 真漂亮**啊**！ How beautiful!
有 and 在 for where things are:
  summary: Place + 有 + thing, or thing + 在 + place.
  chineseText: 先说地点，用“有”。先说人或东西，用“在”。
  examples:
    - 附近**有**银行吗？ Is there a bank nearby?
    - 妈妈**在**厨房里。 Mum is in the kitchen.
    - 冰箱里**有**牛奶。 There is milk in the fridge.
Measure words:
  summary: Number + measure word + thing, like "two cups of tea".
  chineseText: 数词和名词中间要用量词。“个”最常用，书用“本”，平的东西用“张”，动物常用“只”。
  examples:
    - 我要两**张**票。 I want two tickets.
    - 她买了一**件**衣服。 She bought a piece of clothing.
    - 请给我一**杯**茶。 Please give me a cup of tea.
二 and 两:
  summary: 二 is the number two, and 两 is two of something.
  chineseText: 量词前面用“两”。数数、说顺序的时候用“二”。
  examples:
    - 现在**两**点。 It is two o'clock now.
    - 这是第**二**次。 This is the second time.
    - 我们**两**个人。 There are two of us.
会, 能 and 可以:
  summary: 会 is "know how", 能 is "be able", and 可以 is "may".
  chineseText: “会”表示学会的技能。“能”表示有能力或者有条件。“可以”表示允许。
  examples:
    - 她**会**说中文。 She can speak Chinese.
    - 你明天**能**来吗？ Can you come tomorrow?
    - 我**可以**坐这儿吗？ May I sit here?
想 and 要:
  summary: 想 is "would like", and 要 is "want".
  chineseText: “想”表示愿望，语气比较轻。“要”更坚决，后面可以直接加名词。
  examples:
    - 我不**想**出门。 I do not feel like going out.
    - 我**要**这个。 I want this one.
    - 我很**想**你。 I miss you very much.
就 and 才:
  summary: 就 feels early, and 才 feels late.
  chineseText: “就”表示比想的早或者容易，常和“了”一起用。“才”表示比想的晚或者难，不用“了”。
  examples:
    - 我五分钟**就**做完了。 I finished in just five minutes.
    - 你怎么现在**才**来？ Why have you only come now?
    - 她半夜**才**回家。 She did not get home until midnight.
再 and 又:
  summary: 再 is "again" in the future, and 又 is "again" in the past.
  chineseText: “再”用于还没发生的重复。“又”用于已经发生的重复，常和“了”一起用。
  examples:
    - '**再**喝一杯吧。 Have another glass.'
    - '**又**下雨了。 It is raining again.'
    - 我们下次**再**聊。 Let us talk again next time.
还是 and 或者:
  summary: 还是 is "or" in a question, and 或者 is "or" in a statement.
  chineseText: “还是”用在问句里，请对方选择。“或者”用在陈述句里。
  examples:
    - 你坐车**还是**走路？ Will you ride or walk?
    - 这是你的**还是**他的？ Is this yours or his?
    - 我想吃米饭**或者**面条。 I would like rice or noodles.
有点儿 and 一点儿:
  summary: 有点儿 goes before the adjective, and 一点儿 after it.
  chineseText: “有点儿”放在形容词前面，表示不太满意。“一点儿”放在形容词后面，或者名词前面。
  examples:
    - 这个**有点儿**贵。 This is a bit expensive.
    - 便宜**一点儿**吧。 Make it a little cheaper.
    - 我会说**一点儿**中文。 I speak a little Chinese.
知道, 认识 and 了解:
  summary: 知道 is for facts, 认识 for people, and 了解 for knowing well.
  chineseText: “知道”用于事实。“认识”用于见过的人、字或者路。“了解”表示知道得很深。
  examples:
    - 我不**知道**。 I do not know.
    - 很高兴**认识**你。 Nice to meet you.
    - 妈妈最**了解**我。 Mum knows me best.
几 and 多少:
  summary: 几 is for small numbers, and 多少 for any number.
  chineseText: “几”问比较小的数，后面要有量词。“多少”可以问任何数，量词可以不用。
  examples:
    - 你家有**几**口人？ How many people are in your family?
    - 现在**几**点？ What time is it?
    - 你们学校有**多少**学生？ How many students does your school have?
刚 and 刚才:
  summary: 刚 is "just", and 刚才 is "a moment ago".
  chineseText: “刚”只能放在动词前面，表示事情发生不久。“刚才”是时间词，指几分钟以前。
  examples:
    - 他**刚**走。 He has just left.
    - 你**刚才**说什么？ What did you say just now?
    - 我**刚**学中文。 I have just started learning Chinese.
Tone changes:
  summary: When two third tones meet, the first one rises.
  chineseText: 两个第三声连在一起，第一个读第二声。“不”在第四声前面读第二声。“一”在第四声前面读第二声，在别的声调前面读第四声。
  examples:
    - '**你好**，老师。 Hello, teacher.'
    - 我**不是**医生。 I am not a doctor.
    - 我们**一定**来。 We will certainly come.
也 and 都:
  summary: 也 and 都 go right before the verb.
  chineseText: “也”和“都”放在主语后面、动词前面，不能放在主语前面。
  examples:
    - 她**也**是老师。 She is a teacher too.
    - 他们**都**不吃辣。 None of them eats spicy food.
    - 我**也**想去。 I want to go too.
和 joins nouns, not sentences:
  summary: 和 joins things, not whole sentences.
  chineseText: “和”连接名词，不连接句子。连接句子可以用“也”“还”或“而且”。
  examples:
    - 我**和**他是同学。 He and I are classmates.
    - 这里很安静，**而且**很干净。 It is quiet here, and clean.
    - 我先吃饭，**然后**去上课。 I will eat and then go to class.
Because and although:
  summary: 'Chinese says both halves: "because … so" and "although … but".'
  chineseText: “因为……所以”表示原因和结果。“虽然……但是”表示转折。前后两个词常常一起用。
  examples:
    - '**因为**太忙，**所以**我没去。 I did not go because I was too busy.'
    - '**虽然**很累，**但是**我很开心。 Although I am tired, I am happy.'
    - '**虽然**贵，**但是**好吃。 It is expensive, but tasty.'
If and as soon as:
  summary: 如果 is "if", and 就 is "then".
  chineseText: 条件放在前面，用“如果”或“要是”。结果里的“就”放在主语后面。
  examples:
    - '**如果**下雨，我**就**不去。 If it rains, I will not go.'
    - '**要是**累了，你**就**休息。 Rest if you are tired.'
    - 他**一**喝酒**就**脸红。 His face goes red as soon as he drinks.
Before, after and when:
  summary: Say the event first, and then "before", "after" or "when".
  chineseText: “以前”“以后”“的时候”放在事情的后面。“后来”只用于过去。
  examples:
    - 下班**以后**我去跑步。 I go running after work.
    - 睡觉**以前**别喝咖啡。 Do not drink coffee before bed.
    - 开车**的时候**别看手机。 Do not look at your phone while driving.
越来越, 一边 and 又…又:
  summary: 越来越 is "more and more", and 一边 is "while".
  chineseText: “越来越”后面不能加“很”。“一边……一边”表示同时做两件事。“又……又”表示同时有两个特点。
  examples:
    - 你的中文**越来越**好了。 Your Chinese is getting better and better.
    - 这个菜**又**便宜**又**好吃。 This dish is both cheap and tasty.
    - 我们**一边**吃**一边**聊。 We chat as we eat.
从, 离 and 到:
  summary: 从 is where you start, and 离 is how far away it is.
  chineseText: “从”表示起点，“到”表示终点。“离”表示两个地方的距离。
  examples:
    - 你**从**哪儿来？ Where do you come from?
    - 机场**离**这儿很远。 The airport is far from here.
    - '**从**这儿**到**学校要十分钟。 It takes ten minutes from here to school.'
给, 对 and 让:
  summary: Words for "to", "for" and "about" go before the verb.
  chineseText: “给”和“对”带着宾语放在动词前面。“让”表示叫别人做某事。
  examples:
    - 我**给**你做饭。 I will cook for you.
    - 他**对**我很好。 He is good to me.
    - '**让**我看看。 Let me have a look.'
连…都 and 除了:
  summary: 连 is "even", and 除了 is "apart from".
  chineseText: “连……都”表示强调。“除了”和“都”一起用表示排除，和“还”一起用表示补充。
  examples:
    - '**连**孩子**都**知道。 Even children know it.'
    - '**除了**他，大家**都**来了。 Everyone came except him.'
    - 我**连**一块钱**都**没有。 I do not have even one yuan.
