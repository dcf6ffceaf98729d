import {readFile} from 'node:fs/promises';
import {HOTPOT, star} from '../support/studyRecords.js';
import {expect, test} from './fixtures.js';
import {goBack} from './support/lookup.js';
import {
  getStarRows,
  openImportScreen,
  openPhrasebook,
  selectImportFile,
} from './support/phrasebook.js';
import {
  clickButton,
  createDueCard,
  getCardBack,
  getTimeDaysAgo,
  signInWithRecords,
  startReview,
} from './support/review.js';

test('a selected HSK level becomes the source of new cards', async ({
  api,
  device,
  page,
}) => {
  await signInWithRecords({api, device}, ['逻辑'], ([word]) => ({
    cards: [createDueCard(word, {intervalDays: 21, due: getTimeDaysAgo(-9)})],
  }));
  await device.openTab('Me');
  await clickButton(page, /Word lists/);
  await clickButton(page, /^HSK 5.*1 of \d+ known/);
  await clickButton(page, 'Study this list');
  await goBack(page);
  await goBack(page);

  await startReview(device);
  await clickButton(page, 'Show answer');
  await expect(getCardBack(page)).toContainText('HSK 5');
});

test('an import applies the choices made in its preview', async ({
  device,
  page,
}) => {
  await device.signIn();
  await openPhrasebook(device);
  await openImportScreen(page);
  await selectImportFile(
    page,
    '\ufeffWord;Meaning\r\n火锅;hotpot\r\n行;\r\n我喜欢吃火锅。;I like hotpot.',
  );

  await page.getByRole('tab', {name: '1 To check'}).click();
  await page.getByRole('radio', {name: /háng/}).click();
  await page.getByRole('tab', {name: '1 Not found'}).click();
  await page.getByRole('switch', {name: 'Add as my own phrases'}).click();
  await clickButton(page, 'Add 3 words');
  await expect(getStarRows(page)).toHaveText([
    /火锅/,
    /行háng/,
    /I like hotpot/,
  ]);
});

test('a user with an expired entitlement can export', async ({
  api,
  device,
  page,
}) => {
  const session = await api.login({login: 'expired'});
  await api.post('/sync', {stars: [star(HOTPOT.id, {word: HOTPOT})]}, session);
  await device.signIn({login: 'expired'});
  await openPhrasebook(device);
  await clickButton(page, 'Import or export');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, /^Export for Pleco/),
  ]);
  const exportedText = await readFile(await download.path(), 'utf8');
  expect(exportedText).toContain('火锅[火鍋]\thuǒguō\thotpot\n');
});
