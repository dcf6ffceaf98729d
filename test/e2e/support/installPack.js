import {expect} from '@playwright/test';

const INSTALL_TIMEOUT_MS = 90_000;

export const packStrip = page => page.getByTestId('pack-strip');

export const expectInstalled = page =>
  expect(
    page.getByText('Installed. Lookup and audio now work offline.'),
  ).toBeVisible({timeout: INSTALL_TIMEOUT_MS});

/** From the Dictionary tab to the Download screen, with the download started. */
export const startPackDownload = async page => {
  await packStrip(page).click();
  await page.getByRole('button', {name: 'Download', exact: true}).click();
};

/** Downloads the pack through the real screens, from the Dictionary tab and back to it. */
export const installPack = async page => {
  await startPackDownload(page);
  await expectInstalled(page);
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await expect(page.getByText('Take it with you')).toBeHidden();
};
