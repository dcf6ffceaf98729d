import {expect, test} from './fixtures.js';
import {
  advanceDays,
  getHeading,
  getPaywall,
  getSubscribeButton,
  openPaywall,
  setDeviceClock,
} from './support/accounts.js';
import {goBack, openEntry, shownEntry} from './support/lookup.js';
import {openFromMe} from './support/people.js';
import {
  clickButton,
  gradeCard,
  pollServerRecords,
  startReview,
} from './support/review.js';

const visitEntries = async (page, headwords) => {
  for (const headword of headwords) {
    await openEntry(page, headword);
    await expect(shownEntry(page)).toContainText(headword);
    await goBack(page);
  }
};

test('acceptance 9: on trial day 8, Review shows the paywall', async ({
  api,
  device,
  page,
}) => {
  await device.signIn();
  await api.post('/dev/clock', {advanceDays: 7.5});
  await device.launch();

  await device.openTab('Review');
  await expect(
    getHeading(page, 'Subscribe to keep using Review'),
  ).toBeVisible();
});

test('every gated tab shows the paywall after an offline launch', async ({
  device,
  page,
}) => {
  await openPaywall(device);
  await device.setOffline(true);
  await expect(getPaywall(page)).toContainText("You're offline");
  await device.launch();

  for (const tabName of ['Review', 'Tutor', 'Camera']) {
    await device.openTab(tabName);
    await expect(
      getHeading(page, `Subscribe to keep using ${tabName}`),
    ).toBeVisible();
  }
});

test('the ungated screens stay open after expiry', async ({device, page}) => {
  await openPaywall(device);

  for (const screenName of ['Phrasebook', 'Partners', 'Settings']) {
    await openFromMe(device, screenName);
    await expect(getHeading(page, screenName).first()).toBeVisible();
    await expect(getPaywall(page)).toBeHidden();
    await goBack(page);
  }
});

test('a grade survives an offline expiry during the review session', async ({
  api,
  device,
  page,
}) => {
  await setDeviceClock(page, 0);
  const {user} = await device.signIn();
  await startReview(device);
  await device.setOffline(true);
  await gradeCard(page, 'Good');

  await api.post('/dev/clock', {advanceDays: 8});
  await setDeviceClock(page, 8);
  await expect(getPaywall(page)).toBeVisible();

  await device.setOffline(false);
  await pollServerRecords(api, {user}, 'reviewLogs').toHaveLength(1);
});

test('a second device gets the same three free entries', async ({
  device,
  page,
  newDevice,
}) => {
  const {user} = await device.signIn();
  await visitEntries(page, ['你好', '火锅', '学习', '朋友']);
  await advanceDays(page, 8);

  const secondDevice = await newDevice();
  await secondDevice.signIn({email: user.email});
  await openEntry(secondDevice.page, '你好');
  await expect(getPaywall(secondDevice.page)).toBeVisible();
  await clickButton(secondDevice.page, 'Close');
  await visitEntries(secondDevice.page, ['火锅', '学习', '朋友']);
});

test('a purchase opens the entry that triggered the paywall', async ({
  device,
  page,
}) => {
  await device.signIn({login: 'expired'});
  await visitEntries(page, ['火锅', '学习', '朋友']);
  await openEntry(page, '你好');

  await getSubscribeButton(page).click();
  await expect(shownEntry(page)).toContainText('你好');
});
