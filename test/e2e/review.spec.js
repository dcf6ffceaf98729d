import {star} from '../support/studyRecords.js';
import {expect, test} from './fixtures.js';
import {
  clickButton,
  createDueCard,
  getButton,
  getCardBack,
  getCardFront,
  getGradeButton,
  getStatValue,
  getVisibleText,
  gradeCard,
  pollServerRecords,
  selectCardOption,
  signInWithRecords,
  startReview,
  swipeLeft,
} from './support/review.js';

// Sets the device's local time to about noon, so that no test crosses midnight.
const hoursBehindUtc = new Date().getUTCHours() - 12;
const offsetSign = hoursBehindUtc < 0 ? '' : '+';
test.use({
  deviceOptions: {timezoneId: `Etc/GMT${offsetSign}${hoursBehindUtc}`},
});

const advanceOneDay = page =>
  page.evaluate(() => window.cidouDev.advanceDays(1));

const getHeadword = page => getCardFront(page).getByTestId('card-word');

const waitForDueCount = async (device, dueCount) => {
  await device.openTab('Review');
  await expect(getStatValue(device.page, 'Due')).toHaveText(String(dueCount));
};

test('acceptance 4: Again on a 10-day card sets 10 minutes, 1 lapse, ease 2.3', async ({
  api,
  device,
  page,
}) => {
  const session = await signInWithRecords(
    {api, device},
    ['火锅'],
    ([word]) => ({
      cards: [createDueCard(word, {intervalDays: 10, ease: 2.5})],
    }),
  );
  await waitForDueCount(device, 1);
  await startReview(device);
  await clickButton(page, 'Show answer');
  await expect(getGradeButton(page, 'Again')).toContainText('10 min');
  await getGradeButton(page, 'Again').click();

  await pollServerRecords(api, session, 'cards').toMatchObject([
    {intervalDays: expect.closeTo(10 / 1440, 9), lapses: 1, ease: 2.3},
  ]);
});

test('acceptance 5: a streak of 3 restarts at 1 after a skipped day', async ({
  device,
  page,
}) => {
  const streak = getStatValue(page, 'Day streak');
  const reviewOneCard = async () => {
    await startReview(device);
    await gradeCard(page, 'Good');
    await clickButton(page, 'End session');
    await clickButton(page, 'Done');
    await device.openTab('Me');
  };
  await device.signIn();
  for (const expectedStreak of ['1', '2', '3']) {
    await reviewOneCard();
    await expect(streak).toHaveText(expectedStreak);
    await advanceOneDay(page);
  }

  await advanceOneDay(page);
  await expect(streak).toHaveText('0');
  await reviewOneCard();
  await expect(streak).toHaveText('1');
});

test('a card flips on tap or swipe', async ({device, page}) => {
  await device.signIn();
  await startReview(device);
  const headword = await getHeadword(page).textContent();
  await expect(getCardBack(page)).toHaveCount(0);

  await getHeadword(page).click();
  await expect(page.getByTestId('card-example')).toContainText(headword);
  await getGradeButton(page, 'Good').click();

  await expect(getCardBack(page)).toHaveCount(0);
  await swipeLeft(getHeadword(page));
  await expect(getButton(getCardBack(page), 'Play audio')).toBeVisible();
});

test('Undo appends a void record for the last grade', async ({
  api,
  device,
  page,
}) => {
  const session = await device.signIn();
  await startReview(device);
  const headword = await getHeadword(page).textContent();
  await gradeCard(page, 'Good');
  await expect(getHeadword(page)).not.toHaveText(headword);

  await clickButton(page, 'Undo');
  await expect(getHeadword(page)).toHaveText(headword);
  await pollServerRecords(api, session, 'reviewLogs').toMatchObject([
    {kind: 'grade'},
    {kind: 'void'},
  ]);
});

test('an ended session shows its summary', async ({device, page}) => {
  await device.signIn();
  await startReview(device);
  const failedHeadword = await getHeadword(page).textContent();
  await gradeCard(page, 'Again');
  await clickButton(page, 'I already know this');
  await gradeCard(page, 'Easy');
  await gradeCard(page, 'Hard');
  await expect(page.getByTestId('session-count')).toHaveText('3 / 10');
  await clickButton(page, 'End session');

  await expect(getStatValue(page, 'Cards')).toHaveText('4');
  await expect(getStatValue(page, 'Accuracy')).toHaveText('75%');
  await expect(getVisibleText(page, '1-day streak')).toBeVisible();
  await expect(getVisibleText(page, '299 words to level 2')).toBeVisible();
  await expect(getButton(page, `Star ${failedHeadword}`)).toBeVisible();
});

test('a suspended card can be resumed', async ({api, device, page}) => {
  await signInWithRecords({api, device}, ['火锅'], ([word]) => ({
    cards: [createDueCard(word)],
  }));
  await waitForDueCount(device, 1);
  await startReview(device);
  await selectCardOption(page, 'Stop reviewing this');
  await clickButton(page, 'Close');
  await waitForDueCount(device, 0);

  await clickButton(page, /Stopped words/);
  await clickButton(page, 'Resume 火锅');
  await clickButton(page, 'Back');
  await waitForDueCount(device, 1);
});

test('offline grades with no pack are synced after a restart', async ({
  api,
  device,
  page,
}) => {
  const session = await signInWithRecords(
    {api, device},
    ['火锅', '朋友'],
    ([hotpot, friend]) => ({
      cards: [createDueCard(hotpot)],
      stars: [star(friend.id, {word: friend})],
    }),
  );
  await waitForDueCount(device, 1);
  await device.setOffline(true);
  await expect(getStatValue(page, 'New')).toHaveText('1');
  await startReview(device);
  await gradeCard(page, 'Good');
  await gradeCard(page, 'Good');
  await clickButton(page, 'Done');
  await expect(
    getVisibleText(page, 'Nothing due — star words or add new ones'),
  ).toBeVisible();

  await device.launch();
  await device.openTab('Me');
  await device.setOffline(false);
  await pollServerRecords(api, session, 'reviewLogs').toHaveLength(2);
});

test('Review waits for the first pull on a new device', async ({
  api,
  device,
  page,
}) => {
  const heldRoutes = [];
  await page.route('**/sync?*', route => heldRoutes.push(route), {times: 1});
  await signInWithRecords({api, device}, ['火锅'], ([word]) => ({
    cards: [createDueCard(word)],
  }));
  await device.openTab('Review');
  await expect(getVisibleText(page, 'Fetching your cards…')).toBeVisible();

  await expect.poll(() => heldRoutes).toHaveLength(1);
  await heldRoutes[0].continue();
  await waitForDueCount(device, 1);
});

test("Me starts a practice session in the subscriber's weakest mode", async ({
  device,
  page,
}) => {
  await device.signIn({login: 'subscriber'});
  await device.openTab('Me');
  await clickButton(page, 'Practise listening');
  await clickButton(page, 'Play audio');
  await expect.poll(device.sounds).toHaveLength(1);
  await expect(getHeadword(page)).toHaveCount(0);
});
