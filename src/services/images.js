import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

export class CameraPermissionError extends Error {
  constructor() {
    super('The camera permission is not granted');
    this.name = 'CameraPermissionError';
  }
}

// `aspect` applies to Android only; the iOS crop editor is always square.
const createPickerOptions = isSquare => ({
  mediaTypes: ['images'],
  allowsEditing: isSquare,
  aspect: [1, 1],
});

const getAssetUri = result => (result.canceled ? null : result.assets[0].uri);

/**
 * Opens the system photo picker, which needs no permission. `isSquare` adds the
 * system crop editor. Returns the image's URI, or null if the user cancels.
 */
export const pickImage = async ({isSquare = false} = {}) =>
  getAssetUri(await launchImageLibraryAsync(createPickerOptions(isSquare)));

/**
 * Opens the system camera; `cameraType` is 'back' or 'front'. Returns the
 * image's URI, or null if the user cancels.
 * @throws {CameraPermissionError} if the camera permission is denied.
 */
export const takePhoto = async ({
  isSquare = false,
  cameraType = 'back',
} = {}) => {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) {
    throw new CameraPermissionError();
  }
  const options = {...createPickerOptions(isSquare), cameraType};
  return getAssetUri(await launchCameraAsync(options));
};

const computeCenteredSquare = ({width, height}) => {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
};

const scaleSize = ({width, height}, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** Calls `callback` with the rendered bitmap, then frees its native memory. */
const withRenderedImage = async (context, callback) => {
  const image = await context.renderAsync();
  try {
    return await callback(image);
  } finally {
    image.release();
  }
};

/**
 * Re-encodes the image at `uri` as an upright JPEG with no EXIF data and no
 * side over `maxSidePixels`. `isSquare` crops it to a centered square first.
 * Returns `{uri, width, height}`; rejects if the file can't be decoded.
 */
export const convertToJpeg = async (uri, {maxSidePixels, isSquare = false}) => {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoder applies the EXIF orientation, so only its size is reliable.
    let size = await withRenderedImage(context, image => ({
      width: image.width,
      height: image.height,
    }));
    if (isSquare) {
      size = computeCenteredSquare(size);
      context.crop(size);
    }
    const scale = maxSidePixels / Math.max(size.width, size.height);
    if (scale < 1) {
      context.resize(scaleSize(size, scale));
    }
    return await withRenderedImage(context, image =>
      image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY}),
    );
  } finally {
    context.release();
  }
};
