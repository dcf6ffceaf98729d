import {
  chooseProfilePhoto,
  confirmDialog,
  getNameField,
  getPartnerRows,
  getPhoto,
  openFromMe,
  submitInviteCode,
} from '../e2e/support/people.js';
import {clickButton} from '../e2e/support/review.js';
import {shoot, test} from './fixtures.js';

test('profile', async ({device, page}) => {
  await device.signIn();
  await openFromMe(device, 'Profile');
  await shoot(page, 'profile');

  await device.setOffline(true);
  await chooseProfilePhoto(page);
  await getNameField(page).fill('豆'.repeat(41));
  await clickButton(page, 'Save name');
  await page.getByText("Your photo wasn't changed").waitFor();
  await shoot(page, 'profile-errors');
});

test('no partners', async ({device, page}) => {
  await device.signIn();
  await openFromMe(device, 'Partners');
  await submitInviteCode(page, '2222-2222');
  await page.getByText('Nobody has that code').waitFor();
  await shoot(page, 'partners-empty');
});

test('partners', async ({device, page}) => {
  await device.signIn({login: 'subscriber'});
  await openFromMe(device, 'Partners');
  await getPhoto(getPartnerRows(page)).waitFor();
  await shoot(page, 'partners');

  await device.setOffline(true);
  await device.launch();
  await openFromMe(device, 'Partners');
  await shoot(page, 'partners-offline');
});

test('settings', async ({device, page}) => {
  await device.signIn();
  await openFromMe(device, 'Settings');
  await shoot(page, 'settings');

  await page.getByRole('button', {name: /^Daily goal/}).click();
  await shoot(page, 'settings-goal');
  await confirmDialog(page, 'Done');

  await clickButton(page, 'Delete account');
  await shoot(page, 'settings-delete');
  await confirmDialog(page, 'Cancel');

  await clickButton(page, 'About Cidou');
  await page.getByText('CC-CEDICT', {exact: true}).waitFor();
  await shoot(page, 'about');
});
