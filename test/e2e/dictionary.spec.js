import {expect, test} from './fixtures.js';
import {installPack} from './support/installPack.js';
import {
  goBack,
  openEntry,
  resultRows,
  searchField,
  shownEntry,
} from './support/lookup.js';

const expectSounds = async (device, count) => {
  await expect.poll(device.sounds).toHaveLength(count);
  return (await device.sounds()).at(-1);
};

test('acceptance 1: offline, "ni hao" puts 你好 first and its audio plays', async ({
  device,
  page,
}) => {
  await device.signIn();
  await installPack(page);
  await device.setOffline(true);
  await device.launch();

  await searchField(page).pressSequentially('ni hao');
  await expect(resultRows(page).first()).toContainText(/^你好nǐ ?hǎo/);
  await resultRows(page).first().click();

  await page.getByRole('button', {name: 'Play audio'}).click();
  const word = await expectSounds(device, 1);
  expect(word.seconds).toBeGreaterThan(0.3);

  await page.getByRole('button', {name: 'Play slowly'}).click();
  expect((await expectSounds(device, 2)).rate).toBeLessThan(1);

  await page.getByRole('button', {name: 'Play the example'}).first().click();
  expect((await expectSounds(device, 3)).seconds).toBeGreaterThan(word.seconds);
});

test('with no pack, entries, their words and audio come from the server', async ({
  device,
  page,
}) => {
  await device.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await device.signIn();
  await openEntry(page, '火锅');
  await expect(shownEntry(page)).toContainText('火锅火鍋huǒguō');

  await page.getByRole('button', {name: 'Play audio'}).click();
  await expectSounds(device, 1);
  await page.getByRole('button', {name: 'Copy'}).click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '火锅',
  );

  await page.getByRole('link', {name: '吃', exact: true}).first().click();
  await expect(
    page.getByRole('heading', {name: '吃', exact: true}),
  ).toBeVisible();
  await goBack(page);
  await goBack(page);

  await openEntry(page, '红烧牛肉面');
  await expect(shownEntry(page)).toContainText('These show its parts');
  await goBack(page);

  await device.setOffline(true);
  await expect(
    page.getByRole('button', {name: 'Download the dictionary'}).last(),
  ).toBeVisible();
});

test('sentences, near misses, long text and recent searches', async ({
  device,
  page,
}) => {
  await device.signIn();
  await page.getByRole('button', {name: /thank you/}).click();
  await expect(searchField(page)).toHaveValue('thank you');
  await expect(resultRows(page).first()).toContainText('谢谢');
  await searchField(page).press('Enter');

  await searchField(page).fill('我们都喜欢火锅。');
  await expect(resultRows(page)).toHaveText([
    /^我们/,
    /^都dōu/,
    /^喜欢/,
    /^火锅/,
  ]);
  await searchField(page).press('Enter');

  await searchField(page).fill('freind');
  await expect(page.getByText('No match')).toBeVisible();
  await expect(page.getByTestId('word-row').first()).toContainText('朋友');

  await searchField(page).fill('好'.repeat(501));
  await expect(page.getByText(/500 characters/)).toBeVisible();

  await searchField(page).fill(' Thank  you');
  await searchField(page).press('Enter');
  await page.getByRole('button', {name: 'Clear search'}).click();
  const recent = page.getByTestId('recent-search');
  await expect(recent).toHaveText([/Thank you/, /我们都喜欢火锅。/]);
  await page.getByRole('button', {name: 'Clear recent searches'}).click();
  await expect(recent).toHaveCount(0);
  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(recent).toHaveCount(2);
});

test('a slow earlier reply never replaces a later one', async ({
  device,
  page,
}) => {
  await device.signIn();
  let hold;
  const held = new Promise(resolve => (hold = resolve));
  await page.route('**/dict/search?q=shui&*', hold);

  await searchField(page).fill('shui');
  const slow = await held;
  await searchField(page).fill('huoguo');
  await expect(resultRows(page).first()).toContainText('火锅');

  await Promise.all([page.waitForResponse('**/*q=shui&*'), slow.continue()]);
  await page.evaluate(() => new Promise(requestIdleCallback));
  await expect(resultRows(page).first()).toContainText('火锅');
});

test('a sensitive meaning is nowhere in the page until Show', async ({
  device,
  page,
}) => {
  const vulgar = /fuck|damn/;
  const pageText = () => page.locator('#root').innerHTML();
  await device.signIn();

  await openEntry(page, '他妈的');
  await expect(page.getByTestId('content-warning')).toBeVisible();
  expect(await pageText()).not.toMatch(vulgar);
  await page.getByRole('button', {name: 'Show'}).click();
  await expect(shownEntry(page)).toContainText(vulgar);
  await goBack(page);

  await openEntry(page, '日');
  await expect(shownEntry(page)).toContainText('Another meaning may be vulgar');
  await expect(shownEntry(page)).toContainText('sun');
  expect(await pageText()).not.toMatch(vulgar);
});

test('a second tab says that the app is open in another', async ({device}) => {
  await device.signIn();
  const second = await device.context.newPage();
  await second.goto(device.page.url());
  await expect(second.getByText(/open in another tab/)).toBeVisible();
});
