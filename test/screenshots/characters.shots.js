import {
  drawCharacter,
  getCandidates,
  openHandwritingPad,
} from '../e2e/support/handwriting.js';
import {openEntry} from '../e2e/support/lookup.js';
import {shoot, test} from './fixtures.js';

test('character', async ({device, page}) => {
  await device.signIn();
  await openEntry(page, '谢谢');
  await page.getByTestId('character-tile').first().click();
  await page.getByRole('button', {name: 'Show stroke 4'}).click();
  await shoot(page, 'character');
});

test('handwriting', async ({device, page}) => {
  await device.signIn();
  await openHandwritingPad(page);
  await shoot(page, 'handwriting-empty');

  await drawCharacter(page, '火');
  await getCandidates(page).filter({hasText: '火'}).click();
  await drawCharacter(page, '锅');
  await shoot(page, 'handwriting');
});
