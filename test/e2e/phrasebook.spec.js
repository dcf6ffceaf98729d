import {at, star} from '../support/studyRecords.js';
import {expect, test} from './fixtures.js';
import {goBack, openEntry} from './support/lookup.js';
import {
  getFilterField,
  getStarRows,
  getSyncStatus,
  openPhrasebook,
} from './support/phrasebook.js';
import {
  clickButton,
  getCardFront,
  pollServerRecords,
  signInWithRecords,
  swipeLeft,
} from './support/review.js';

const HEADWORDS = ['火锅', '朋友', '你好'];

/** Seeds stars with no `word` snapshot, which the app must fill from the dictionary. */
const openSeededPhrasebook = async ({api, device}) => {
  const session = await signInWithRecords({api, device}, HEADWORDS, words => ({
    stars: words.map((word, index) => star(word.id, {createdAt: at(-index)})),
  }));
  await openPhrasebook(device);
  await expect(getStarRows(device.page)).toContainText(HEADWORDS);
  return session;
};

test('acceptance 3: a word starred on device A is in the phrasebook on device B', async ({
  api,
  device,
  page,
  newDevice,
}) => {
  const session = await device.signIn();
  await openEntry(page, '火锅');
  await clickButton(page, 'Star 火锅');
  await pollServerRecords(api, session, 'stars').toHaveLength(1);

  const deviceB = await newDevice();
  await deviceB.signIn({email: session.user.email});
  await openPhrasebook(deviceB);
  await expect(getStarRows(deviceB.page)).toHaveText([/火锅huǒguō.*hot ?pot/]);
});

test('the filter matches hanzi, pinyin or English', async ({
  api,
  device,
  page,
}) => {
  await openSeededPhrasebook({api, device});
  for (const [query, expectedRow] of [
    ['鍋', /火锅/],
    ['ni3 hao', /你好/],
    ['FRIEND', /朋友/],
  ]) {
    await getFilterField(page).fill(query);
    await expect(getStarRows(page)).toHaveText([expectedRow]);
  }
});

test('Undo restores a swiped row to its position', async ({
  api,
  device,
  page,
}) => {
  await openSeededPhrasebook({api, device});
  await swipeLeft(getStarRows(page).nth(1));
  await expect(getStarRows(page)).toHaveText([/火锅/, /你好/]);

  await clickButton(page, 'Undo');
  await expect(getStarRows(page)).toHaveCount(3);
  // The list recycles rows, so DOM order matches display order only after a remount.
  await goBack(page);
  await openPhrasebook(device);
  await expect(getStarRows(page)).toContainText(HEADWORDS);
});

test('an offline change is queued until the connection returns', async ({
  api,
  device,
  page,
}) => {
  await openSeededPhrasebook({api, device});
  await device.setOffline(true);
  await clickButton(page, 'Unstar 你好');
  await goBack(page);
  await expect(getSyncStatus(page)).toContainText('1 change waiting');

  await device.setOffline(false);
  await expect(getSyncStatus(page)).toContainText('All synced');
});

test('"Review these" reviews a starred example sentence', async ({
  device,
  page,
}) => {
  await device.signIn();
  await openEntry(page, '朋友');
  const starButton = page.getByRole('button', {name: /^Star .*朋友.+/}).first();
  const label = await starButton.getAttribute('aria-label');
  await starButton.click();
  await goBack(page);

  await openPhrasebook(device);
  await clickButton(page, 'Review these');
  await expect(getCardFront(page)).toContainText(label.replace('Star ', ''));
  await expect(page.getByTestId('session-count')).toHaveText('0 / 1');
});
