import {ImageManipulator} from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import {
  CameraPermissionError,
  convertToJpeg,
  pickImage,
  takePhoto,
} from './images.js';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const URI = 'file:///cache/photo.heic';

const stubDecodedImage = (width, height) => {
  const image = {width, height, saveAsync: jest.fn(), release: jest.fn()};
  const context = {
    renderAsync: jest.fn(async () => image),
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
};

test.each([
  [4032, 3024, {width: 1600, height: 1200}],
  [3024, 4032, {width: 1200, height: 1600}],
  [8000, 2, {width: 1600, height: 1}],
])('resizes a %i×%i image to %j', async (width, height, expectedSize) => {
  const context = stubDecodedImage(width, height);
  await convertToJpeg(URI, {maxSidePixels: 1600});
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  const context = stubDecodedImage(640, 480);
  await convertToJpeg(URI, {maxSidePixels: 1600});
  expect(context.resize).not.toHaveBeenCalled();
});

test('isSquare crops the center', async () => {
  const context = stubDecodedImage(641, 480);
  await convertToJpeg(URI, {maxSidePixels: 512, isSquare: true});
  expect(context.crop).toHaveBeenCalledWith({
    originX: 80,
    originY: 0,
    width: 480,
    height: 480,
  });
});

test('releases the native context when decoding fails', async () => {
  const context = stubDecodedImage(0, 0);
  context.renderAsync.mockRejectedValue(new Error('decoding failed'));
  await expect(convertToJpeg(URI, {maxSidePixels: 1600})).rejects.toThrow();
  expect(context.release).toHaveBeenCalled();
});

test('pickImage returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});
  expect(await pickImage()).toBeNull();
});

test('takePhoto rejects when the permission is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({granted: false});
  await expect(takePhoto()).rejects.toThrow(CameraPermissionError);
});
