import {availableParallelism} from 'node:os';
import ort from 'onnxruntime-node';
import {Image} from 'paddleocr';
import {rotatePoint} from '../geometry.js';
import {createDetector} from './createDetector.js';
import {createRecognizer} from './createRecognizer.js';
import {detectRotation} from './orientation.js';
import {readCharacters} from './readCharacters.js';
import {transformImage} from './transformImage.js';

const ORIENTATION_SAMPLE_SIZE = 3;
const MAX_THREADS = 4;

// Half of the cores, with no spin-waiting, so that the API and the tutor keep theirs.
const SESSION_OPTIONS = {
  intraOpNumThreads: Math.min(
    MAX_THREADS,
    Math.ceil(availableParallelism() / 2),
  ),
  logSeverityLevel: 3,
  extra: {session: {intra_op: {allow_spinning: '0'}}},
};

const createSession = modelPath =>
  ort.InferenceSession.create(modelPath, SESSION_OPTIONS);

/** Maps `point` from `uprightImage` back to `image`, which is rotated clockwise by `degrees`. */
const mapToOriginal = (point, {uprightImage, image, degrees}) => {
  const offset = {
    x: point.x - uprightImage.width / 2,
    y: point.y - uprightImage.height / 2,
  };
  const {x, y} = rotatePoint(offset, (degrees * Math.PI) / 180);
  return {x: x + image.width / 2, y: y + image.height / 2};
};

/**
 * Returns `recognizeBoxes({data, width, height})`, which finds the text in RGB
 * pixels as `[{corners, isVertical, glyphs}]`. `corners` run clockwise from the
 * text's own top left, also when the image is rotated.
 */
export const createOcrEngine = async models => {
  const detectBoxes = createDetector(
    await createSession(models.detectionPath),
    models.detectionOptions,
  );
  const recognizeBox = createRecognizer(
    await createSession(models.recognitionPath),
    await readCharacters(models.charactersPath),
  );

  const recognizeAll = async (image, detections) => {
    const boxes = [];
    for (const corners of detections) {
      boxes.push(await recognizeBox(image, corners));
    }
    return boxes;
  };

  const recognizeRotated = async (image, degrees) => {
    const uprightImage = await transformImage(image, pipeline =>
      pipeline.rotate(-degrees),
    );
    const boxes = await recognizeAll(
      uprightImage,
      await detectBoxes(uprightImage),
    );
    return boxes.map(box => ({
      ...box,
      corners: box.corners.map(corner =>
        mapToOriginal(corner, {uprightImage, image, degrees}),
      ),
    }));
  };

  return async function recognizeBoxes({data, width, height}) {
    const image = new Image(width, height, 3, data);
    const detections = await detectBoxes(image);
    const sample = detections.slice(0, ORIENTATION_SAMPLE_SIZE);
    const sampleBoxes = await recognizeAll(image, sample);
    const degrees = await detectRotation(sampleBoxes, cornerLists =>
      recognizeAll(image, cornerLists),
    );
    if (degrees !== 0) return recognizeRotated(image, degrees);
    const remainder = detections.slice(ORIENTATION_SAMPLE_SIZE);
    return [...sampleBoxes, ...(await recognizeAll(image, remainder))];
  };
};
