import {availableParallelism} from 'node:os';
import ort from 'onnxruntime-node';
import {Image} from 'paddleocr';
import {createDetector} from './createDetector.js';
import {createRecognizer, isConfident} from './createRecognizer.js';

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

const listGlyphs = boxes => boxes.flatMap(box => box.glyphs);

const countConfident = boxes => listGlyphs(boxes).filter(isConfident).length;

/** Reorders `corners` so that their crop is rotated by 180 degrees. */
const invertCorners = corners => [...corners.slice(2), ...corners.slice(0, 2)];

/**
 * Returns `recognizeBoxes({data, width, height})`, which finds the text in RGB
 * pixels as `[{corners, isVertical, glyphs}]`. `corners` run clockwise from the
 * text's own top left, also when the image is upside down.
 */
export const createOcrEngine = async models => {
  const detectBoxes = createDetector(
    await createSession(models.detectionPath),
    models.detectionOptions,
  );
  const recognizeBox = createRecognizer(
    await createSession(models.recognitionPath),
    models.characters,
  );

  const recognizeAll = async (image, detections) => {
    const boxes = [];
    for (const corners of detections) {
      boxes.push(await recognizeBox(image, corners));
    }
    return boxes;
  };

  // A phone held flat over a table records an arbitrary orientation.
  const isUpsideDown = async (image, boxes) => {
    const uprightCount = countConfident(boxes);
    if (uprightCount > 0.8 * listGlyphs(boxes).length) return false;
    const detections = boxes.map(box => invertCorners(box.corners));
    const invertedCount = countConfident(await recognizeAll(image, detections));
    return invertedCount > 1.5 * uprightCount + 1;
  };

  return async function recognizeBoxes({data, width, height}) {
    const image = new Image(width, height, 3, data);
    const detections = await detectBoxes(image);
    const sample = detections.slice(0, ORIENTATION_SAMPLE_SIZE);
    const sampleBoxes = await recognizeAll(image, sample);
    if (await isUpsideDown(image, sampleBoxes)) {
      return recognizeAll(image, detections.map(invertCorners));
    }
    const remainder = detections.slice(ORIENTATION_SAMPLE_SIZE);
    return [...sampleBoxes, ...(await recognizeAll(image, remainder))];
  };
};
