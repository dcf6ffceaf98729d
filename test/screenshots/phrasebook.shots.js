import {
  getFilterField,
  getStarRows,
  openPhrasebook,
  selectImportFile,
} from '../e2e/support/phrasebook.js';
import {clickButton} from '../e2e/support/review.js';
import {star} from '../support/studyRecords.js';
import {shoot, test} from './fixtures.js';

const UNKNOWN_ENTRY_ID = 7;
const UTF16_BOM = [0xff, 0xfe];
const WORD_LIST = [
  'Word,Pinyin,Meaning',
  '火锅,huǒguō,hotpot',
  '我们周末去吃火锅吧。,,Let us have hotpot this weekend.',
  ...['朋友', '行', '长', '他妈的', '你好', '学习', '火鍋', 'qqq'],
].join('\n');

test('phrasebook', async ({api, device, page}) => {
  await page.route('**/sync?*', route => route.abort());
  const session = await device.signIn();
  await openPhrasebook(device);
  await page.getByText("Couldn't fetch your words yet").waitFor();
  await shoot(page, 'phrasebook-offline');

  await page.unrouteAll();
  await device.launch();
  await openPhrasebook(device);
  await page.getByText('Nothing starred yet').waitFor();
  await shoot(page, 'phrasebook-empty');

  await clickButton(page, 'Import a list');
  await selectImportFile(page, UTF16_BOM);
  await shoot(page, 'import-error');
  await selectImportFile(page, WORD_LIST);
  await page.getByRole('tab', {name: /To check/}).click();
  await shoot(page, 'import-ambiguous');
  await page.getByRole('tab', {name: /Not found/}).click();
  await page.getByRole('switch').click();
  await shoot(page, 'import-not-found');

  await api.post('/sync', {stars: [star(UNKNOWN_ENTRY_ID)]}, session);
  await clickButton(page, /^Add \d/);
  await getStarRows(page).first().waitFor();
  await page.getByText(/^Added/).waitFor({state: 'hidden'});
  await shoot(page, 'phrasebook');

  await getFilterField(page).fill('zebra');
  await shoot(page, 'phrasebook-no-match');
  await clickButton(page, 'Import or export');
  await shoot(page, 'phrasebook-export');
});
