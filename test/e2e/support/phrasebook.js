import {clickButton} from './review.js';

export const getStarRows = page => page.getByTestId('star-row');

export const getSyncStatus = page => page.getByTestId('sync-status');

export const getFilterField = page =>
  page.getByRole('textbox', {name: 'Filter the phrasebook'});

export const openPhrasebook = async device => {
  await device.openTab('Me');
  await clickButton(device.page, /^Phrasebook/);
};

export const openImportScreen = async page => {
  await clickButton(page, 'Import or export');
  await clickButton(page, /^Import words/);
};

export const selectImportFile = async (page, contents) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles({
    name: 'words.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(contents),
  });
};
