import {isWrittenInChinese} from './language.js';

const SUGGESTIONS = {
  english: ['More examples', 'Simpler, please', 'Quiz me'],
  simplified: ['再举几个例子', '说得简单一点', '考考我'],
  traditional: ['再舉幾個例子', '說得簡單一點', '考考我'],
};

const CHINESE_FOLLOW_UPS = [
  '[为為]什[么麼]',
  '我?([还還]是)?不太?(明白|懂)',
  '再([说說]|解[释釋])一[遍次下]',
  '([还還]有|再?多?[举舉来來]|再?[给給]我?).{0,3}例[子句]',
  '([说說]得?)?再?[简簡][单單]一?[点點][儿兒]?',
  '再?考考我',
  '造[个個]?句子?',
  '[继繼][续續]|下一[题題]',
];
const CHINESE_FOLLOW_UP = new RegExp(
  `^(那|[请請]|你?能|可以)?(${CHINESE_FOLLOW_UPS.join('|')})[吗嗎呢吧]?[。？！?!.]*$`,
);

/** Returns the follow-up chips for `question`, in its language. */
export const suggestFollowUps = (question, script) =>
  SUGGESTIONS[isWrittenInChinese(question) ? script : 'english'];

/** Whether `text` only continues the previous topic, so its words need no lookup. */
export const isChineseFollowUp = text => CHINESE_FOLLOW_UP.test(text);
