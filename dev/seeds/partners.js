import {readFile} from 'node:fs/promises';
import {DictionaryService} from '../../server/dictionary/dictionary.service.js';
import {ProfileService} from '../../server/profile/profile.service.js';
import {SyncService} from '../../server/sync/sync.service.js';
import {studyHistory} from './studyHistory.js';

const PHOTO_FILE = new URL('../../assets/icon.png', import.meta.url);

const TEST_PARTNERS = [
  {displayName: 'Test partner', wordCount: 150, dayCount: 45, hasPhoto: false},
  {displayName: '测试伙伴', wordCount: 60, dayCount: 26, hasPhoto: true},
];

const listStudyWords = (app, limit) =>
  app
    .get(DictionaryService)
    .studyWords({limit})
    .catch(error => (error.code === 'no_pack' ? [] : Promise.reject(error)));

/** Links `learner` to two new accounts, each with a review history. */
export const seedPartners = async ({app, learner, clock, signIn}) => {
  const profiles = app.get(ProfileService);
  for (const {displayName, wordCount, dayCount, hasPhoto} of TEST_PARTNERS) {
    const {user} = await signIn();
    await profiles.renameUser(user, displayName);
    if (hasPhoto) {
      await profiles.replacePhoto(user, await readFile(PHOTO_FILE));
    }
    const words = await listStudyWords(app, wordCount);
    await app
      .get(SyncService)
      .push(
        user.id,
        studyHistory({words, dayCount, now: clock.now().getTime()}),
      );
    await learner.post('/partners', {inviteCode: user.inviteCode});
  }
};
