import {Image} from 'paddleocr';
import sharp from 'sharp';

/**
 * Applies `addOperations(sharpPipeline)` to a paddleocr Image. The Image class's
 * own methods run in JavaScript and take hundreds of milliseconds on a photo.
 */
export const transformImage = async (image, addOperations) => {
  const {width, height, channels} = image;
  const pipeline = sharp(image.data, {raw: {width, height, channels}});
  const {data, info} = await addOperations(pipeline)
    .raw()
    .toBuffer({resolveWithObject: true});
  return new Image(info.width, info.height, info.channels, data);
};
