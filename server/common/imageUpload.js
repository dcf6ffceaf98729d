import {
  PayloadTooLargeException,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import {FileInterceptor} from '@nestjs/platform-express';
import sharp from 'sharp';
import {ApiError} from './ApiError.js';

const MAX_BYTES = 5 * 1024 * 1024;
const MAX_PIXELS = 25_000_000;
const FORMATS = ['jpeg', 'png', 'webp'];

/** Also for a picture whose header is sound but whose pixels fail to decode. */
export const notAnImage = () =>
  new ApiError(415, 'not_an_image', 'That is not a JPEG, PNG or WebP picture.');

const imageMissing = () =>
  new ApiError(400, 'image_missing', 'Send one picture in the field "image".');

class ImageInterceptor extends FileInterceptor('image', {
  limits: {fileSize: MAX_BYTES, files: 1, fields: 10, fieldSize: 1024},
}) {
  async intercept(context, next) {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new ApiError(413, 'image_too_large', 'That picture is over 5 MB.')
        : imageMissing();
    }
  }
}

const checkImage = async file => {
  if (!file) throw imageMissing();
  if (file.size === 0) throw notAnImage();
  // Only the header is read, so a huge picture is refused without decoding.
  const {format, width, height} = await sharp(file.buffer, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(() => ({}));
  if (!FORMATS.includes(format)) throw notAnImage();
  if (width * height > MAX_PIXELS) {
    const message = 'That picture is over 25 megapixels.';
    throw new ApiError(413, 'image_too_large', message);
  }
  return {buffer: file.buffer, format, width, height};
};

/** Makes a route take the multipart field `image`. */
export const AcceptsImage = () => UseInterceptors(ImageInterceptor);

/** The checked upload: `{buffer, format, width, height}`. */
export const UploadedImage = () => UploadedFile({transform: checkImage});
