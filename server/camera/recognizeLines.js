import sharp from 'sharp';
import {MAX_PHOTO_SIDE_PIXELS} from '../../core/validation/camera.js';
import {ApiError, notAnImage} from '../common/index.js';

const createNoOcrError = () =>
  new ApiError(
    503,
    'no_ocr',
    "Camera translation isn't set up on this server yet. You can still draw characters in the Dictionary tab.",
  );

/** Decodes to 8-bit RGB with the EXIF orientation applied, within MAX_PHOTO_SIDE_PIXELS. */
const decodeImage = async imageBuffer => {
  try {
    const {data, info} = await sharp(imageBuffer, {failOn: 'error'})
      .autoOrient()
      .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .toColourspace('srgb')
      .raw({depth: 'uchar'})
      .toBuffer({resolveWithObject: true});
    return {data, width: info.width, height: info.height};
  } catch {
    throw notAnImage();
  }
};

const normalizeCoordinate = (coordinate, length) =>
  Number((coordinate / length).toFixed(4));

/**
 * Returns an image's Chinese lines in reading order, as
 * `{source, text, price, outline}`. `outline` is the `[x, y]` corners of a rotated
 * rectangle, clockwise, as fractions of the upright image's width and height.
 */
export const recognizeLines = async (imageBuffer, {ocr, layOutLines}) => {
  const pixels = await decodeImage(imageBuffer);
  const boxes = await ocr?.recognizeBoxes(pixels);
  if (!boxes) throw createNoOcrError();
  const lines = await layOutLines(boxes);
  return lines.map(({corners, ...line}) => ({
    ...line,
    outline: corners.map(({x, y}) => [
      normalizeCoordinate(x, pixels.width),
      normalizeCoordinate(y, pixels.height),
    ]),
  }));
};
