import assert from 'node:assert/strict';
import {after, beforeEach, describe, test} from 'node:test';
import sharp from 'sharp';
import {
  createImageForm,
  createSolidImage,
} from '../../test/support/imageForm.js';
import {startTestServer} from '../../test/support/server.js';

const server = await startTestServer();
after(server.close);

let owner;
beforeEach(async () => {
  owner = await server.signIn();
});

describe('PATCH /me', () => {
  const ACCEPTED_NAMES = [
    ['trims and collapses whitespace', '  小豆 \n Dou\u3000', '小豆 Dou'],
    ['counts a supplementary character once', '𠮷'.repeat(40), '𠮷'.repeat(40)],
    ['keeps markup as text', "<b>O'Dou</b>", "<b>O'Dou</b>"],
    ['removes NUL', 'Do\0u', 'Dou'],
  ];
  for (const [title, displayName, expected] of ACCEPTED_NAMES) {
    test(title, async () => {
      await owner.patch('/me', {displayName});
      assert.equal((await owner.get('/me')).body.displayName, expected);
    });
  }

  const REJECTED_NAMES = [
    ['an empty name', '', /Enter a name/],
    ['an invisible name', ' \u200b', /Enter a name/],
    ['41 characters', '豆'.repeat(41), /up to 40/],
  ];
  for (const [title, displayName, expectedMessage] of REJECTED_NAMES) {
    test(`rejects ${title}`, async () => {
      assert.match(
        (await owner.patch('/me', {displayName})).body.message,
        expectedMessage,
      );
    });
  }
});

describe('POST /me/photo', async () => {
  const geotaggedJpeg = await createSolidImage(900, 600)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '31/1 14/1 0/1'}})
    .jpeg()
    .toBuffer();
  const postPhoto = imageBytes =>
    owner.post('/me/photo', createImageForm(imageBytes));
  const uploadPhoto = async () =>
    (await postPhoto(geotaggedJpeg)).body.photoUrl;
  const readMetadata = async photoUrl =>
    sharp((await owner.get(photoUrl)).body).metadata();

  test('stores a square JPEG', async () => {
    const {format, width, height} = await readMetadata(await uploadPhoto());
    assert.deepEqual(
      {format, width, height},
      {format: 'jpeg', width: 480, height: 480},
    );
  });

  test('removes EXIF data', async () => {
    assert.ok((await sharp(geotaggedJpeg).metadata()).exif);
    assert.equal((await readMetadata(await uploadPhoto())).exif, undefined);
  });

  test('deletes the photo that it replaces', async () => {
    const firstUrl = await uploadPhoto();
    await uploadPhoto();
    assert.equal((await owner.get(firstUrl)).status, 404);
  });

  test('serves the photo to a partner only while they are partners', async () => {
    const photoUrl = await uploadPhoto();
    const viewer = await server.signIn();
    assert.equal((await viewer.get(photoUrl)).status, 404);

    const {body} = await viewer.post('/partners', {
      inviteCode: owner.user.inviteCode,
    });
    assert.equal((await viewer.get(photoUrl)).status, 200);

    await owner.delete(`/partners/${body.id}`);
    assert.equal((await viewer.get(photoUrl)).status, 404);
  });

  const REJECTED_UPLOADS = [
    ['a text file', Buffer.from('hello'), 415],
    [
      'a truncated JPEG',
      geotaggedJpeg.subarray(0, geotaggedJpeg.length / 2),
      415,
    ],
    ['a file over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1), 413],
    [
      'an image over 25 megapixels',
      await createSolidImage(5100, 5000).png().toBuffer(),
      413,
    ],
  ];
  for (const [title, imageBytes, expectedStatus] of REJECTED_UPLOADS) {
    test(`returns ${expectedStatus} for ${title}`, async () => {
      assert.equal((await postPhoto(imageBytes)).status, expectedStatus);
    });
  }

  test('keeps the old photo after a rejected upload', async () => {
    const photoUrl = await uploadPhoto();
    await postPhoto(geotaggedJpeg.subarray(0, geotaggedJpeg.length / 2));
    assert.equal((await owner.get(photoUrl)).status, 200);
  });
});
