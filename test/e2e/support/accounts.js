import {expect} from '@playwright/test';
import {DAY_MS} from '../../../core/access/index.js';
import {codeSentTo, otherCodeThan} from '../../support/codes.js';
import {openFromMe} from './people.js';
import {clickButton, getButton} from './review.js';

export const TEST_PHONE = '+14155550100';

export const getField = (page, name) => page.getByRole('textbox', {name});

export const getHeading = (page, name) => page.getByRole('heading', {name});

export const getCodeField = page => getField(page, 'Six-digit code');

/** Locates the paywall of the focused screen. Inactive tabs stay mounted. */
export const getPaywall = page =>
  page.getByTestId('paywall').and(page.locator(':not([aria-hidden=true] *)'));

export const getSubscribeButton = page => getButton(page, /^Subscribe for/);

export const getStatusCard = page => page.getByTestId('subscription-status');

/** Advances both the API clock and the app clock, as the dev panel does. */
export const advanceDays = (page, dayCount) =>
  page.evaluate(days => window.cidouDev.advanceDays(days), dayCount);

/** Sets only the device clock, to the real time plus `dayOffset` days. */
export const setDeviceClock = (page, dayOffset) =>
  page.clock.setSystemTime(Date.now() + dayOffset * DAY_MS);

/** Sets `nextOutcome` or `account` on the fake store. */
export const configureStore = (page, options) =>
  page.evaluate(values => window.cidouDev.setStore(values), options);

export const emitForegroundEvent = page =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Requests a code for TEST_PHONE on Welcome, and returns it from the outbox. */
export const requestCode = async (page, api) => {
  await getField(page, 'Phone number').fill(TEST_PHONE);
  await clickButton(page, 'Send code');
  await expect(getCodeField(page)).toBeFocused();
  return codeSentTo(await api.get('/dev/outbox'), TEST_PHONE);
};

/** Submits five codes that differ from `validCode`. */
export const triggerCooldown = async (page, validCode) => {
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await getCodeField(page).fill(otherCodeThan(validCode, attempt));
    await expect(getCodeField(page)).toHaveValue('');
    await expect(page.getByRole('alert')).toBeVisible();
  }
};

export const skipCooldown = async page => {
  await advanceDays(page, 61_000 / DAY_MS);
  await expect(page.getByRole('timer')).toBeHidden();
};

export const openSubscription = async device => {
  await openFromMe(device, 'Subscription');
  await expect(getStatusCard(device.page)).toBeVisible();
};

/** Signs in with an expired trial and opens Review. Returns the session. */
export const openPaywall = async device => {
  const session = await device.signIn({login: 'expired'});
  await device.openTab('Review');
  await expect(getPaywall(device.page)).toBeVisible();
  return session;
};
