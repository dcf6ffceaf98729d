import ort from 'onnxruntime-node';
import {DetectionService} from 'paddleocr';
import {computeMedian, measureBox} from '../geometry.js';

const DEFAULT_SIDE_PIXELS = 960;
const REDUCED_SIDE_PIXELS = 320;
// Outside this range of line thickness, the model misses or fragments lines.
const MIN_THICKNESS_PIXELS = 30;
const MAX_THICKNESS_PIXELS = 160;
// Without padding, the model misses text that touches the image's edge.
const PADDING_PIXELS = 24;
const PADDING_COLOR = [128, 128, 128];
const MAX_BOXES = 250;

const computeThickness = corners => {
  const {width, height} = measureBox(corners);
  return Math.min(width, height);
};

const removePadding = ({x, y}) => ({
  x: x - PADDING_PIXELS,
  y: y - PADDING_PIXELS,
});

/**
 * Returns `detectBoxes(image)`, which resolves to the four corners of each text
 * line, largest first. It runs again at another scale if the text is too small
 * or too large at DEFAULT_SIDE_PIXELS.
 */
export const createDetector = (session, detectionOptions) => {
  const service = new DetectionService(ort, session, {
    ...detectionOptions,
    channelOrder: 'bgr',
    limitType: 'max',
  });

  const detectAtSize = async (paddedImage, maxSideLength) => {
    const boxes = await service.run(paddedImage, {maxSideLength});
    return boxes
      .sort((a, b) => b.width * b.height - a.width * a.height)
      .slice(0, MAX_BOXES)
      .map(box => box.points.map(removePadding));
  };

  return async function detectBoxes(image) {
    const paddedImage = image.padding({
      padding: PADDING_PIXELS,
      color: PADDING_COLOR,
    });
    const fullSidePixels = Math.max(paddedImage.width, paddedImage.height);
    const scale = Math.min(1, DEFAULT_SIDE_PIXELS / fullSidePixels);
    const boxes = await detectAtSize(paddedImage, DEFAULT_SIDE_PIXELS);
    const thickness = computeMedian(boxes.map(computeThickness)) * scale;

    if (boxes.length === 0 || thickness > MAX_THICKNESS_PIXELS) {
      const reducedBoxes = await detectAtSize(paddedImage, REDUCED_SIDE_PIXELS);
      return reducedBoxes.length > 0 ? reducedBoxes : boxes;
    }
    if (thickness < MIN_THICKNESS_PIXELS && scale < 0.8) {
      return detectAtSize(paddedImage, fullSidePixels);
    }
    return boxes;
  };
};
