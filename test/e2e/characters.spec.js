import {expect, test} from './fixtures.js';
import {
  drawCharacter,
  getCandidates,
  openHandwritingPad,
} from './support/handwriting.js';
import {installPack} from './support/installPack.js';
import {openEntry, resultRows, searchField} from './support/lookup.js';
import {clickButton} from './support/review.js';

const openFirstCharacter = async (page, headword) => {
  await openEntry(page, headword);
  await page.getByTestId('character-tile').first().click();
};

test.beforeEach(({device}) => device.signIn());

test('drawn characters build a search query offline', async ({
  device,
  page,
}) => {
  await installPack(page);
  await device.setOffline(true);
  await openHandwritingPad(page);

  for (const character of '火锅') {
    await drawCharacter(page, character);
    await expect(getCandidates(page).first()).toHaveText(character);
    await getCandidates(page).first().click();
  }

  await expect(searchField(page)).toHaveValue('火锅');
  await expect(resultRows(page).first()).toContainText('huǒguō');
});

test('undoing a stroke updates the candidates', async ({page}) => {
  await openHandwritingPad(page);
  await drawCharacter(page, '太');
  await expect(getCandidates(page).first()).toHaveText('太');

  await clickButton(page, 'Undo stroke');

  await expect(getCandidates(page).first()).toHaveText('大');
});

test('Previous stroke steps back from the end of playback', async ({page}) => {
  await openFirstCharacter(page, '火锅');
  await expect(page.getByText('4 of 4 strokes')).toBeVisible();

  await clickButton(page, 'Previous stroke');

  await expect(page.getByText('3 of 4 strokes')).toBeVisible();
});

test('a component opens its own character screen offline', async ({
  device,
  page,
}) => {
  await installPack(page);
  await device.setOffline(true);
  await openFirstCharacter(page, '好吃');
  const screen = page.getByTestId('character').filter({visible: true});

  await screen.getByTestId('character-tile').filter({hasText: '女'}).click();

  await expect(screen).toContainText('of 3 strokes');
  await expect(screen).toContainText('女儿');
});
