import {expect, test} from './fixtures.js';
import {installPack} from './support/installPack.js';
import {
  goBack,
  openEntry,
  resultRows,
  searchField,
  shownEntry,
} from './support/lookup.js';
import {confirmDialog, openFromMe} from './support/people.js';
import {getStarRows, openPhrasebook} from './support/phrasebook.js';
import {clickButton} from './support/review.js';

/** Clicks one control in Settings, then returns to the Dictionary tab. */
const changeSetting = async (device, role, name) => {
  await openFromMe(device, 'Settings');
  await device.page.getByRole(role, {name}).click();
  await goBack(device.page);
  await device.openTab('Dictionary');
};

const starEntry = async (page, headword) => {
  await openEntry(page, headword);
  await page.getByRole('button', {name: /^Star/}).first().click();
  await goBack(page);
};

const signOut = async (device, confirmTitle = 'Sign out') => {
  await openFromMe(device, 'Settings');
  await clickButton(device.page, 'Sign out');
  await confirmDialog(device.page, confirmTitle);
};

test('acceptance 6: with warnings off, a sensitive entry has no banner', async ({
  device,
  page,
}) => {
  await device.signIn();
  await changeSetting(device, 'switch', 'Content warnings');

  await openEntry(page, '他妈的');

  await expect(shownEntry(page)).toContainText(/damn/);
  await expect(page.getByTestId('content-warning')).toHaveCount(0);
});

test('autoplay plays an entry when it opens', async ({device, page}) => {
  await device.signIn();
  await changeSetting(device, 'switch', 'Audio autoplay');
  await openEntry(page, '火锅');
  await expect.poll(device.sounds).toHaveLength(1);
});

test('a script chosen offline reaches a second device', async ({
  api,
  device,
  newDevice,
}) => {
  const session = await device.signIn();
  await device.setOffline(true);
  await changeSetting(device, 'radio', 'Traditional');
  await device.launch();
  await device.setOffline(false);
  await expect
    .poll(() => api.get('/me/settings', session))
    .toMatchObject({script: 'traditional'});

  const secondDevice = await newDevice();
  await secondDevice.signIn({email: session.user.email});
  await searchField(secondDevice.page).fill('huoguo');

  await expect(resultRows(secondDevice.page).first()).toContainText('火鍋');
});

test('the pack stays installed after sign-out', async ({device, page}) => {
  await device.signIn();
  await installPack(page);
  await signOut(device);
  await device.signIn();
  await device.setOffline(true);

  await searchField(page).fill('ni hao');

  await expect(resultRows(page).first()).toContainText('你好');
});

test('the next account sees no data of the previous one', async ({
  device,
  page,
}) => {
  await device.signIn({login: 'subscriber'});
  await starEntry(page, '咖啡');
  await changeSetting(device, 'radio', 'Traditional');
  await signOut(device);
  await device.signIn();

  await expect(page.getByText('Try a search')).toBeVisible();
  await expect(page.getByTestId('recent-search')).toHaveCount(0);
  await searchField(page).fill('huoguo');
  await expect(resultRows(page).first()).toContainText('火锅');
  await expect(page.getByRole('img', {name: 'Starred'})).toHaveCount(0);
  await openFromMe(device, 'Partners');
  await expect(page.getByText('Better together')).toBeVisible();
});

test('an unsynced star survives an offline sign-out', async ({
  device,
  page,
}) => {
  const {user} = await device.signIn();
  await installPack(page);
  await device.setOffline(true);
  await starEntry(page, '火锅');
  await signOut(device, 'Sign out anyway');

  await device.setOffline(false);
  await device.signIn({email: user.email});
  await openPhrasebook(device);

  await expect(getStarRows(page)).toContainText(['火锅']);
});

test('deleting the account ends its session on the server', async ({
  api,
  device,
  page,
}) => {
  const session = await device.signIn();
  await openFromMe(device, 'Settings');
  await clickButton(page, 'Delete account');
  await expect(page.getByText(/Cancel it separately/)).toBeVisible();
  await confirmDialog(page, 'Delete my account');

  await page.getByRole('button', {name: 'Send code'}).waitFor();
  await expect(api.get('/me', session)).rejects.toMatchObject({status: 401});
});
