import {expect, test} from './fixtures.js';
import {
  configureStore,
  emitForegroundEvent,
  getPaywall,
  getStatusCard,
  getSubscribeButton,
  openPaywall,
  openSubscription,
} from './support/accounts.js';
import {goBack, openEntry} from './support/lookup.js';
import {clickButton, getButton} from './support/review.js';

test('a purchase from the trial notice keeps the remaining trial days', async ({
  device,
  page,
}) => {
  await device.signIn({login: 'trial'});
  await clickButton(page, /See plans/);
  await page.getByRole('radio', {name: /Monthly/}).click();
  await clickButton(page, 'Subscribe for $7.99 a month');

  await openSubscription(device);
  await expect(getStatusCard(page)).toContainText(
    /Monthly.*Renews.*With trial days/,
  );
});

test('a pending purchase unlocks when it clears after a relaunch', async ({
  api,
  device,
  page,
}) => {
  const {user} = await openPaywall(device);
  await configureStore(page, {nextOutcome: 'pending'});
  await getSubscribeButton(page).click();
  await expect(getPaywall(page)).toContainText('waiting for approval');

  await device.launch();
  await device.openTab('Review');
  await expect(getPaywall(page)).toContainText('waiting for approval');
  await api.post('/dev/store', {action: 'approve', account: user.email});
  await expect(getButton(page, 'Start review')).toBeVisible();
});

test('an app killed after paying unlocks at the next launch', async ({
  api,
  device,
  page,
}) => {
  const {user} = await openPaywall(device);
  const getChargeCount = async () => {
    const {subscription} = await api.get(`/dev/store?account=${user.email}`);
    return subscription?.charges;
  };
  // The request reaches the store, but the app never receives the response.
  await page.route('**/dev/store', route => route.fetch());
  await getSubscribeButton(page).click();
  await expect.poll(getChargeCount).toBe(1);

  await device.launch();
  await device.openTab('Review');
  await expect(getButton(page, 'Start review')).toBeVisible();
  expect(await getChargeCount()).toBe(1);
});

test('Restore unlocks a store purchase on a new device', async ({
  api,
  device,
  page,
}) => {
  const {user} = await openPaywall(device);
  await api.post('/dev/store', {action: 'purchase', account: user.email});
  await clickButton(page, 'Restore purchase');
  await expect(getButton(page, 'Start review')).toBeVisible();
});

test('Subscription follows each change made in the store', async ({
  api,
  device,
  page,
}) => {
  const {user} = await openPaywall(device);
  await getSubscribeButton(page).click();
  await openSubscription(device);

  await clickButton(page, 'Switch to $7.99 a month');
  await expect(getStatusCard(page)).toContainText(/Subscribed.*Monthly/);

  await api.post('/dev/store', {action: 'cancel', account: user.email});
  await emitForegroundEvent(page);
  await expect(getStatusCard(page)).toContainText(/Not renewing.*Ends/);

  await api.post('/dev/store', {action: 'refund', account: user.email});
  await emitForegroundEvent(page);
  await expect(getStatusCard(page)).toContainText('Subscription ended');
});

test.describe('dev panel', () => {
  test.use({deviceOptions: {showPanel: true}});

  test('leads from launch to a purchase', async ({device, page}) => {
    await device.launch();
    await clickButton(page, /^Dev panel/);
    await clickButton(page, 'Expired');
    await openEntry(page, '火锅');
    await clickButton(page, 'Star 火锅');
    await goBack(page);

    await device.openTab('Review');
    await expect(getPaywall(page)).toContainText('1 starred word');
    await getSubscribeButton(page).click();
    await expect(getButton(page, 'Start review')).toBeVisible();
  });

  test('shows the last code without covering the app', async ({
    api,
    device,
    page,
  }) => {
    await device.launch();
    await api.post('/auth/email', {email: 'learner@example.com'});
    await clickButton(page, /^Dev panel Last code \d{6}/);
    await expect(getButton(page, /learner@example.com/)).toBeVisible();

    const appBox = await page.getByRole('main').boundingBox();
    const panelBox = await page.getByRole('complementary').boundingBox();
    expect(panelBox.y).toBeGreaterThanOrEqual(appBox.y + appBox.height);
  });
});
