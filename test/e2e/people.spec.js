import {log} from '../support/studyRecords.js';
import {expect, test} from './fixtures.js';
import {goBack} from './support/lookup.js';
import {
  chooseProfilePhoto,
  confirmDialog,
  getNameField,
  getPartnerRows,
  getPhoto,
  openFromMe,
  submitInviteCode,
} from './support/people.js';
import {clickButton} from './support/review.js';

/** Signs in a new user with `displayName`, a photo and a one-day streak. Returns the user. */
const createLearner = async ({api, device}, displayName) => {
  const {page} = device;
  const session = await device.signIn();
  await api.post(
    '/sync',
    {reviewLogs: [log('log-1', {at: new Date().toISOString()})]},
    session,
  );
  await openFromMe(device, 'Profile');
  await getNameField(page).fill(displayName);
  await clickButton(page, 'Save name');
  await page.getByText('Name saved').waitFor();
  await chooseProfilePhoto(page);
  await page.getByText('Photo saved').waitFor();
  await goBack(page);
  return session.user;
};

test('acceptance 11: after one enters the code, both see each other with photo and streak', async ({
  api,
  device,
  newDevice,
}) => {
  const otherDevice = await newDevice();
  await createLearner({api, device}, 'First');
  const {inviteCode} = await createLearner({api, device: otherDevice}, '第二');

  await openFromMe(device, 'Partners');
  await submitInviteCode(device.page, inviteCode.toLowerCase());
  await expect(getPartnerRows(device.page)).toContainText([
    /第二.*1-day streak/,
  ]);
  await expect(getPhoto(getPartnerRows(device.page))).toBeVisible();

  await openFromMe(otherDevice, 'Partners');
  await expect(getPartnerRows(otherDevice.page)).toContainText([
    /First.*1-day streak/,
  ]);
  await expect(getPhoto(getPartnerRows(otherDevice.page))).toBeVisible();
});

test('the last partner list shows after an offline launch', async ({
  device,
  page,
}) => {
  await device.signIn({login: 'subscriber'});
  await openFromMe(device, 'Partners');
  await getPhoto(getPartnerRows(page)).waitFor();

  await device.setOffline(true);
  await device.launch();
  await openFromMe(device, 'Partners');

  await expect(getPartnerRows(page)).toHaveCount(2);
  await expect(getPhoto(getPartnerRows(page))).toBeVisible();
});

test('removing a partner shows a new invite code', async ({device, page}) => {
  await device.signIn({login: 'subscriber'});
  await openFromMe(device, 'Partners');
  const oldCode = await page.getByTestId('invite-code').textContent();

  await clickButton(page, 'Remove Test partner');
  await confirmDialog(page, 'Remove partner');

  await expect(getPartnerRows(page)).toHaveCount(1);
  await expect(page.getByTestId('invite-code')).not.toHaveText(oldCode);
});

test('a 48-megapixel photo is downscaled before upload', async ({
  device,
  page,
}) => {
  await device.signIn();
  await openFromMe(device, 'Profile');
  await chooseProfilePhoto(page, {width: 8000, height: 6000});
  await expect(getPhoto(page)).toBeVisible();
});

test('a failed upload keeps the old photo until a retry succeeds', async ({
  device,
  page,
}) => {
  await device.signIn();
  await openFromMe(device, 'Profile');
  await chooseProfilePhoto(page);
  const oldSource = await getPhoto(page).getAttribute('src');

  await page.route('**/me/photo', route => route.abort(), {times: 1});
  await chooseProfilePhoto(page, {color: 'gold'});
  await expect(page.getByText("Your photo wasn't changed")).toBeVisible();
  await expect(getPhoto(page)).toHaveAttribute('src', oldSource);

  await clickButton(page, 'Retry');
  await expect(getPhoto(page)).not.toHaveAttribute('src', oldSource);
});

test('leaving with an unsaved name asks first', async ({device, page}) => {
  await device.signIn();
  await openFromMe(device, 'Profile');
  await getNameField(page).fill('小豆');

  await goBack(page);
  await confirmDialog(page, 'Keep editing');

  await expect(getNameField(page)).toHaveValue('小豆');
});
