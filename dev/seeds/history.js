import {DAY_MS} from '../../core/access/index.js';
import {DictionaryService} from '../../server/dictionary/dictionary.service.js';
import {SyncService} from '../../server/sync/sync.service.js';
import {studyHistory} from './studyHistory.js';

const STARRED =
  '火锅 躺平 加油 奶茶 随便 靠谱 外卖 内卷 地铁 买单 厉害 没关系'.split(' ');
const DAYS_OFF = [13, 33, 34, 61, 88, 89, 90, 91, 120];

const starOf = now => (word, index) => {
  const time = new Date(now - (index + 0.5) * DAY_MS).toISOString();
  return {
    entryId: word.id,
    createdAt: time,
    updatedAt: time,
    deleted: false,
    word,
  };
};

const recordsOf = async (dictionary, now) => {
  const words = await dictionary.studyWords({afterRank: 300, limit: 720});
  const matches = await dictionary.match(STARRED);
  return {
    stars: matches.flatMap(found => found.slice(0, 1)).map(starOf(now)),
    ...studyHistory({words, dayCount: 140, now, daysOff: DAYS_OFF}),
  };
};

/** Gives the subscriber some stars and 20 weeks of reviews, up to yesterday. */
export const seedHistory = async ({app, learner, clock}) => {
  const records = await recordsOf(
    app.get(DictionaryService),
    clock.now().getTime(),
  ).catch(error =>
    // A server with no pack has no words to make a history from.
    error.code === 'no_pack' ? {} : Promise.reject(error),
  );
  const {refused} = await app.get(SyncService).push(learner.user.id, records);
  if (refused.length > 0) {
    throw new Error(`The history was refused: ${refused[0].message}`);
  }
};
