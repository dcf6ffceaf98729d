import {
  advanceDays,
  configureStore,
  emitForegroundEvent,
  getCodeField,
  getField,
  getHeading,
  getPaywall,
  getStatusCard,
  getSubscribeButton,
  openPaywall,
  openSubscription,
  requestCode,
  setDeviceClock,
  skipCooldown,
  triggerCooldown,
} from '../e2e/support/accounts.js';
import {goBack, openEntry} from '../e2e/support/lookup.js';
import {expect, shoot, test} from './fixtures.js';
import {clickButton, getVisibleText} from '../e2e/support/review.js';

test('first launch', async ({api, device, page}) => {
  await device.launch();
  await getField(page, 'Phone number').waitFor();
  await shoot(page, 'welcome');

  await device.setOffline(true);
  await getField(page, 'Phone number').fill('415 555 0100');
  await clickButton(page, 'Send code');
  await shoot(page, 'welcome-offline');
  await device.setOffline(false);

  const code = await requestCode(page, api);
  await getCodeField(page).fill('407');
  await shoot(page, 'welcome-code');
  await triggerCooldown(page, code);
  await shoot(page, 'welcome-cooldown');

  await skipCooldown(page);
  await getCodeField(page).fill(code);
  await getHeading(page, 'Where are you now?').waitFor();
  await shoot(page, 'onboarding-level');
  await clickButton(page, 'Continue');
  await shoot(page, 'onboarding-goal');

  await device.setOffline(true);
  await clickButton(page, 'Start 7-day free trial');
  await page.getByRole('alert').waitFor();
  await shoot(page, 'onboarding-error');
});

test('trial', async ({device, page}) => {
  await device.signIn({login: 'trial'});
  await getVisibleText(page, 'Your trial ends').waitFor();
  await shoot(page, 'trial-notice');
  for (const headword of ['火锅', '学习', '朋友']) {
    await openEntry(page, headword);
    await clickButton(page, `Star ${headword}`);
    await goBack(page);
  }
  await clickButton(page, /^Free trial/);
  await shoot(page, 'subscription-trial');
  await advanceDays(page, 2);
  await shoot(page, 'subscription-expired');
  await goBack(page);

  await openEntry(page, '你好');
  await configureStore(page, {nextOutcome: 'declined'});
  await getSubscribeButton(page).click();
  await shoot(page, 'paywall-declined');
  await clickButton(page, 'Close');

  await device.openTab('Review');
  await shoot(page, 'paywall');
  await device.setOffline(true);
  await shoot(page, 'paywall-offline');
  await device.setOffline(false);
  await configureStore(page, {nextOutcome: 'pending'});
  await getSubscribeButton(page).click();
  await expect(getPaywall(page)).toContainText('waiting for approval');
  await shoot(page, 'paywall-pending');
});

test('subscription', async ({api, device, page}) => {
  await setDeviceClock(page, 0);
  const {user} = await openPaywall(device);
  await getSubscribeButton(page).click();
  await openSubscription(device);
  await expect(getStatusCard(page)).toContainText('Subscribed');
  await shoot(page, 'subscription');

  await device.setOffline(true);
  await setDeviceClock(page, 368);
  await expect(getStatusCard(page)).toContainText('Renewal not confirmed');
  await shoot(page, 'subscription-grace');

  await api.post('/dev/store', {action: 'cancel', account: user.email});
  await device.setOffline(false);
  await expect(getStatusCard(page)).toContainText('Not renewing');
  await shoot(page, 'subscription-cancelled');

  for (const name of ['Terms', 'Privacy']) {
    await page.getByRole('link', {name}).click();
    await shoot(page, name.toLowerCase());
    await goBack(page);
  }
});

test('unavailable services', async ({device, page}) => {
  await device.context.addInitScript(() => {
    window.cidouDevOptions.billing = null;
  });
  await page.route('**/me/entitlement', route => route.abort());
  await device.signIn({login: 'expired'});
  await device.openTab('Review');
  await getVisibleText(page, "Couldn't check your subscription").waitFor();
  await shoot(page, 'subscription-check-error');

  await page.unroute('**/me/entitlement');
  await emitForegroundEvent(page);
  await expect(getPaywall(page)).toContainText('Purchases are unavailable');
  await shoot(page, 'paywall-unavailable');
});

test('dev panel', async ({api, newDevice}) => {
  const {page, launch} = await newDevice({showPanel: true});
  await launch();
  await requestCode(page, api);
  await clickButton(page, /^Dev panel Last code/);
  await shoot(page, 'dev-panel');
});
