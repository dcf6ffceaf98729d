# Model-written content for the fallback tutor. Each line is Chinese, a space, English.
everydayPhrases:
  - 你好！ Hello!
  - 你好吗？ How are you?
  - 早上好！ Good morning!
  - 晚安！ Good night!
  - 再见！ Goodbye!
  - 明天见！ See you tomorrow!
  - 回头见！ See you later!
  - 谢谢你。 Thank you.
  - 不客气。 You are welcome.
  - 对不起。 I am sorry.
  - 不好意思。 Excuse me.
  - 你叫什么名字？ What is your name?
  - 你是哪里人？ Where are you from?
  - 你多大了？ How old are you?
  - 洗手间在哪儿？ Where is the bathroom?
  - 厕所在哪儿？ Where is the toilet?
  - 火车站在哪儿？ Where is the train station?
  - 多少钱？ How much is it?
  - 这个要多少钱？ How much does it cost?
  - 太贵了。 It is too expensive.
  - 请买单。 The bill, please.
  - 我想要一杯咖啡。 I would like a coffee.
  - 我吃素。 I am vegetarian.
  - 很好吃。 It is delicious.
  - 我听不懂。 I do not understand.
  - 你会说英语吗？ Do you speak English?
  - 我在学中文。 I am learning Chinese.
  - 你能帮我吗？ Can you help me?
  - 我迷路了。 I am lost.
  - 我累了。 I am tired.
  - 我爱你。 I love you.
  - 我想你。 I miss you.
  - 生日快乐！ Happy birthday!
  - 新年快乐！ Happy new year!
  - 祝你好运！ Good luck!

# The first pattern that matches a message selects its response.
smallTalk:
  - pattern: 你喜欢吃什么[？?]?$
    response: 我喜欢吃饺子。你呢？ I like dumplings. What about you?
  - pattern: ^(你好[，！]?)?(你叫什么(名字)?|你是谁)[？?]?$|^(who are you|what('s| is) your name)\W*$
    response: 我是词豆的中文老师。你叫什么名字？ I am Cidou's Chinese tutor. What is your name?
  - pattern: ^(你好[，！]?)?我叫[一-鿿a-z ]{1,12}[。！]?$
    response: 很高兴认识你！你是哪里人？ Nice to meet you! Where are you from?
  - pattern: ^我是.{1,4}[国本大亚]人[。！]?$
    response: 太好了！你学中文多久了？ Great! How long have you been learning Chinese?
  - pattern: ^(你好吗|你?(最近|今天)怎么样)[？?]?$|^((hello|hi)\W+)?how are you\W*$
    response: 我很好，谢谢！你今天怎么样？ I am fine, thanks! How are you today?
  - pattern: 练习(聊天|口语|对话)|聊(聊天?|天)吧|\b(let['’]?s|can we|want to) (chat|talk)\W*(in chinese\W*)?$
    response: 好啊！你周末喜欢做什么？ Sure! What do you like doing at the weekend?
  - pattern: ^(谢谢你?|谢谢老师|多谢|明白了|懂了)[。！!]?$|^(thanks|thank you|got it|ok|okay)[.! ]*$
    response: 不客气！还有别的问题吗？ You are welcome! Any other questions?
  - pattern: ^(再见|拜拜)[。！!]?$|^(bye|goodbye)[.! ]*$
    response: 再见，下次再聊！ Goodbye, talk next time!
  - pattern: ^(老师)?([你您]好|早上好|老师好)[。！!]?$|^(hello|hi|hey)( there)?[.! ]*$
    response: 你好！你今天想学什么？ Hello! What would you like to learn today?
  - pattern: ^(我也?很好|还不错|还行)(，谢谢)?[。！]?$
    response: 那太好了！你今天做了什么？ That is great! What did you do today?

# Short lessons for English questions that match no grammar note and no entry.
lessons:
  - pattern: \btones?\b|pronunciation
    text: Mandarin has four tones. The first is high and level, the second rises, the third stays low, and the fourth falls sharply. Some syllables are light and toneless. Play these and copy them.
    examples:
      - 妈，麻，马，骂。 Mother, hemp, horse, to scold.
      - 我要买，不要卖。 I want to buy, not to sell.
  - pattern: \bcount(ing)?\b|\bnumbers\b
    text: Learn one to ten, and the rest is built from them. Eleven is "ten one", twenty is "two ten", and a hundred is 一百.
    examples:
      - 一，二，三，四，五。 One, two, three, four, five.
      - 六，七，八，九，十。 Six, seven, eight, nine, ten.
      - 我二十五岁。 I am twenty-five years old.
  - pattern: (tell(ing)?|ask) (the )?time|what time
    text: Say the hour with 点, then the minutes with 分. Half past is 半. The part of the day comes first.
    examples:
      - 现在三点半。 It is half past three.
      - 我早上八点十分出门。 I leave home at ten past eight in the morning.
  - pattern: \bdates?\b|days of the week|\bmonths\b
    text: Months and weekdays are numbered. Dates run from large to small, so year, month, day. Sunday is 星期天.
    examples:
      - 今天星期一。 Today is Monday.
      - 我的生日是五月三号。 My birthday is on the third of May.
  - pattern: order(ing)? (food|a meal|at|in)|(at|in) (a|the) restaurant
    text: Point at the menu and say 我要. These will get you through a meal.
    examples:
      - 服务员，我们点菜。 Waiter, we are ready to order.
      - 我要一碗牛肉面。 I will have a bowl of beef noodles.
      - 不要太辣。 Not too spicy, please.
  - pattern: introduc(e|ing) (myself|yourself)|self.introduction
    text: Give your name with 叫, and say where you are from with 是 and 人.
    examples:
      - 大家好，我叫小明。 Hello everyone, my name is Xiaoming.
      - 我是英国人。 I am British.
  - pattern: ask(ing)? (for directions|the way)
    text: Start with 请问, name the place, and add 怎么走.
    examples:
      - 请问，地铁站怎么走？ Excuse me, how do I get to the metro station?
      - 一直走，然后往左拐。 Go straight on, and then turn left.
  - pattern: (learn|remember|memori[sz]e) (chinese )?(characters|hanzi)|\bradicals?\b
    text: Most characters have one part that hints at the meaning and one that hints at the sound. In 妈, 女 means woman and 马 gives the sound. Learn each character inside a word.
    examples:
      - 妈妈骑马吗？ Does Mum ride a horse?
  - pattern: teach me|where (do|should) i (start|begin)|beginner|basic phrases
    text: Start with whole sentences that you can use today. Play each one, and star it to review it later.
    examples:
      - 这是什么？ What is this?
      - 这个用中文怎么说？ How do you say this in Chinese?
      - 我还不太会说中文。 I cannot speak much Chinese yet.
