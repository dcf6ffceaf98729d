import {createSolidImage} from '../../support/imageForm.js';
import {clickButton} from './review.js';

/** Opens the screen that the Me tab links to under `title`. */
export const openFromMe = async (device, title) => {
  await device.openTab('Me');
  await device.page
    .getByRole('button', {name: new RegExp(`^${title}`)})
    .first()
    .click();
};

export const getPartnerRows = page => page.getByTestId('partner');

export const getNameField = page => page.getByRole('textbox', {name: 'Name'});

export const getPhoto = scope => scope.getByRole('img', {name: /^Photo of/});

export const submitInviteCode = async (page, inviteCode) => {
  await page.getByRole('textbox', {name: "Partner's code"}).fill(inviteCode);
  await clickButton(page, 'Add');
};

export const chooseProfilePhoto = async (
  page,
  {width = 800, height = 600, color = 'teal'} = {},
) => {
  const buffer = await createSolidImage(width, height, color).jpeg().toBuffer();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose photo'),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
};

export const confirmDialog = (page, buttonTitle) =>
  clickButton(page.getByRole('dialog'), buttonTitle);
