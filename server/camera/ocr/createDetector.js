import ort from 'onnxruntime-node';
import {DetectionService} from 'paddleocr';
import {
  computeAngle,
  computeMedian,
  findNearest,
  measureBox,
} from '../geometry.js';
import {transformImage} from './transformImage.js';

const DEFAULT_SIDE_PIXELS = 960;
const REDUCED_SIDE_PIXELS = 320;
// Outside this range of line thickness, the model misses or fragments lines.
const MIN_THICKNESS_PIXELS = 30;
const MAX_THICKNESS_PIXELS = 160;
// Above this scale, a second pass at full size adds too little detail.
const MAX_SCALE_FOR_RETRY = 0.75;
// Without padding, the model misses text that touches the image's edge.
const PADDING_PIXELS = 24;
const MAX_BOXES = 600;

const computeThickness = corners => {
  const {width, height} = measureBox(corners);
  return Math.min(width, height);
};

/** Returns the scale, at most 1, at which the padded `image` fits `sidePixels`. */
const computeScale = (image, sidePixels) =>
  Math.min(
    1,
    (sidePixels - 2 * PADDING_PIXELS) / Math.max(image.width, image.height),
  );

const scaleAndPad = (image, scale) =>
  transformImage(image, pipeline =>
    pipeline
      .resize({
        width: Math.ceil(image.width * scale),
        height: Math.ceil(image.height * scale),
        fit: 'fill',
      })
      .extend({
        top: PADDING_PIXELS,
        right: PADDING_PIXELS,
        bottom: PADDING_PIXELS,
        left: PADDING_PIXELS,
        background: 'grey',
      }),
  );

/**
 * Shifts clockwise `corners` so that the first edge is the most nearly level one.
 * The library orders them by x, which reverses a long, tilted vertical box.
 */
const startAtTopLeft = corners => {
  const orderings = corners.map((_, index) => [
    ...corners.slice(index),
    ...corners.slice(0, index),
  ]);
  return findNearest(orderings, ([first, second]) =>
    Math.abs(computeAngle(first, second)),
  );
};

const restorePoint = ({x, y}, scale) => ({
  x: (x - PADDING_PIXELS) / scale,
  y: (y - PADDING_PIXELS) / scale,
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

  const detectAtScale = async (image, scale) => {
    const input = await scaleAndPad(image, scale);
    const maxSideLength = Math.max(input.width, input.height);
    const boxes = await service.run(input, {maxSideLength});
    return boxes
      .sort((a, b) => b.width * b.height - a.width * a.height)
      .slice(0, MAX_BOXES)
      .map(box => box.points.map(point => restorePoint(point, scale)))
      .map(startAtTopLeft);
  };

  return async function detectBoxes(image) {
    const scale = computeScale(image, DEFAULT_SIDE_PIXELS);
    const boxes = await detectAtScale(image, scale);
    const thickness = computeMedian(boxes.map(computeThickness)) * scale;

    if (boxes.length === 0 || thickness > MAX_THICKNESS_PIXELS) {
      const reducedScale = computeScale(image, REDUCED_SIDE_PIXELS);
      const reducedBoxes = await detectAtScale(image, reducedScale);
      return reducedBoxes.length > 0 ? reducedBoxes : boxes;
    }
    if (thickness < MIN_THICKNESS_PIXELS && scale < MAX_SCALE_FOR_RETRY) {
      return detectAtScale(image, 1);
    }
    return boxes;
  };
};
