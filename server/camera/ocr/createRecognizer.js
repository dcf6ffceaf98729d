import ort from 'onnxruntime-node';
import {measureBox} from '../geometry.js';
import {decodeCtc} from './decodeCtc.js';

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 3200;
// From this height-to-width ratio, `cropRotated` turns the crop counterclockwise.
const MIN_VERTICAL_RATIO = 1.5;

const NORMALIZATION = {
  mean_values: [127.5, 127.5, 127.5],
  norm_values: [1 / 127.5, 1 / 127.5, 1 / 127.5],
  channel_order: 'bgr',
};

const createInputTensor = crop => {
  const scaledWidth = Math.ceil((INPUT_HEIGHT * crop.width) / crop.height);
  const width = Math.min(scaledWidth, MAX_INPUT_WIDTH);
  const data = crop.resize({width, height: INPUT_HEIGHT}).tensor(NORMALIZATION);
  return new ort.Tensor('float32', data, [1, 3, INPUT_HEIGHT, width]);
};

/** Returns `recognizeBox(image, corners)`, which resolves to `{corners, isVertical, glyphs}`. */
export const createRecognizer = (session, characters) =>
  async function recognizeBox(image, corners) {
    const input = createInputTensor(image.cropRotated(corners));
    const outputs = await session.run({[session.inputNames[0]]: input});
    const {width, height} = measureBox(corners);
    return {
      corners,
      isVertical: height / width >= MIN_VERTICAL_RATIO,
      glyphs: decodeCtc(outputs[session.outputNames[0]], characters),
    };
  };
