import ort from 'onnxruntime-node';
import {measureBox} from '../geometry.js';
import {decodeCtc} from './decodeCtc.js';

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 3200;
// From this height-to-width ratio, `cropRotated` turns the crop counterclockwise.
const MIN_VERTICAL_RATIO = 1.5;
// The model drops characters of condensed type unless the line is widened.
const RETRY_STRETCH = 1.5;
const CONFIDENT_PROBABILITY = 0.9;

const NORMALIZATION = {
  mean_values: [127.5, 127.5, 127.5],
  norm_values: [1 / 127.5, 1 / 127.5, 1 / 127.5],
  channel_order: 'bgr',
};

const getProbability = glyph => glyph.candidates[0].probability;

export const isConfident = glyph =>
  getProbability(glyph) > CONFIDENT_PROBABILITY;

/** Estimates the number of correct characters minus the number of wrong ones. */
const scoreGlyphs = glyphs =>
  glyphs
    .filter(glyph => glyph.candidates[0].text !== ' ')
    .reduce((sum, glyph) => sum + 2 * getProbability(glyph) - 1, 0);

/** Returns `recognizeBox(image, corners)`, which resolves to `{corners, isVertical, glyphs}`. */
export const createRecognizer = (session, characters) => {
  const recognizeCrop = async (crop, stretch) => {
    const width = Math.min(
      Math.ceil((stretch * INPUT_HEIGHT * crop.width) / crop.height),
      MAX_INPUT_WIDTH,
    );
    const input = new ort.Tensor(
      'float32',
      crop.resize({width, height: INPUT_HEIGHT}).tensor(NORMALIZATION),
      [1, 3, INPUT_HEIGHT, width],
    );
    const outputs = await session.run({[session.inputNames[0]]: input});
    return decodeCtc(outputs[session.outputNames[0]], characters);
  };

  const recognizeGlyphs = async crop => {
    const glyphs = await recognizeCrop(crop, 1);
    if (glyphs.every(isConfident)) return glyphs;
    const stretchedGlyphs = await recognizeCrop(crop, RETRY_STRETCH);
    return scoreGlyphs(stretchedGlyphs) > scoreGlyphs(glyphs)
      ? stretchedGlyphs
      : glyphs;
  };

  return async function recognizeBox(image, corners) {
    const {width, height} = measureBox(corners);
    return {
      corners,
      isVertical: height / width >= MIN_VERTICAL_RATIO,
      glyphs: await recognizeGlyphs(image.cropRotated(corners)),
    };
  };
};
