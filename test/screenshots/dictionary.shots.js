import {
  goBack,
  openEntry,
  resultRows,
  searchField,
  shownEntry,
} from '../e2e/support/lookup.js';
import {shoot, test} from './fixtures.js';

const SEARCH = '**/dict/search?*';

test('search', async ({device, page}) => {
  await device.signIn();
  await page.getByText('Try a search').waitFor();
  await shoot(page, 'dictionary-first-visit');

  await searchField(page).fill('huo');
  await resultRows(page).first().waitFor();
  await searchField(page).press('Enter');
  await shoot(page, 'dictionary-results');

  await searchField(page).fill('他说我们都吃过火锅了。');
  await page.getByText('Word by word').waitFor();
  await searchField(page).press('Enter');
  await shoot(page, 'dictionary-sentence');

  await searchField(page).fill('freind');
  await page.getByText('No match').waitFor();
  await shoot(page, 'dictionary-no-match');

  await searchField(page).fill('');
  await shoot(page, 'dictionary-recent');

  const held = new Promise(resolve => page.route(SEARCH, resolve));
  await searchField(page).fill('shui');
  await shoot(page, 'dictionary-loading');
  await (await held).abort();
  await page.getByText("Couldn't search").waitFor();
  await shoot(page, 'dictionary-error');

  await device.setOffline(true);
  await page.getByText('No offline dictionary yet').waitFor();
  await shoot(page, 'dictionary-offline');
});

test('entry', async ({device, page}) => {
  await device.signIn();
  const entries = {
    entry: '火锅',
    'entry-senses': '干',
    'entry-slang': '躺平',
    'entry-parts': '红烧牛肉面',
    'entry-sensitive': '他妈的',
  };
  for (const [name, headword] of Object.entries(entries)) {
    await openEntry(page, headword);
    await shownEntry(page)
      .getByText(/^(Examples|Content warning)$/)
      .first()
      .waitFor();
    await shoot(page, name);
    await goBack(page);
  }
});
