import {expect, test} from './fixtures.js';
import {
  getCodeField,
  getField,
  getHeading,
  requestCode,
  skipCooldown,
  TEST_PHONE,
  triggerCooldown,
} from './support/accounts.js';
import {searchField} from './support/lookup.js';
import {clickButton, getButton} from './support/review.js';

test('acceptance 10: "+1 415-555-0100" is sent a code', async ({
  api,
  device,
  page,
}) => {
  await device.launch();
  await getField(page, 'Phone number').fill('+1 415-555-0100');
  await clickButton(page, 'Send code');

  await expect(getCodeField(page)).toBeFocused();
  expect(await api.get('/dev/outbox')).toEqual([
    {to: '+14155550100', text: expect.stringMatching(/\b\d{6}\b/)},
  ]);
});

test('a new user goes from a pasted SMS through onboarding to the trial', async ({
  api,
  device,
  page,
}) => {
  await device.launch();
  const code = await requestCode(page, api);
  await page.keyboard.insertText(`Your code is ${code}. It lasts 10 minutes.`);

  await page.getByRole('radio', {name: /Intermediate/}).click();
  await clickButton(page, 'Continue');
  await expect(page.getByRole('radio', {name: /^10/})).toBeChecked();
  await clickButton(page, 'More words');
  await clickButton(page, 'Start 7-day free trial');
  await clickButton(page, 'Skip and search online');

  await expect(getButton(page, 'Free trial: 7 days left')).toBeVisible();
  const {user} = await api.login({phone: TEST_PHONE});
  expect(user).toMatchObject({level: 'intermediate', dailyNewGoal: 11});
});

test('five wrong codes block sign-in until the countdown ends', async ({
  api,
  device,
  page,
}) => {
  await device.launch();
  const code = await requestCode(page, api);
  await triggerCooldown(page, code);
  await expect(page.getByRole('alert')).toHaveText('Too many wrong codes.');
  await expect(page.getByRole('timer')).toHaveText(/Try again in \d+ s/);

  await skipCooldown(page);
  await getCodeField(page).fill(code);
  await expect(getHeading(page, 'Where are you now?')).toBeVisible();
});

test('a signed-in app launches to the dictionary offline', async ({
  device,
  page,
}) => {
  await device.signIn();
  await device.setOffline(true);
  await device.launch();
  await expect(searchField(page)).toBeVisible();
});
