import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {getTextDetectionPresetOptions} from 'paddleocr';
import {createOcrClient} from './ocr/createOcrClient.js';
import {OCR_FILES} from './ocrFiles.js';

/** Returns `{detectionPath, recognitionPath, charactersPath}` under `modelDir`. */
export const resolveModelPaths = modelDir =>
  Object.fromEntries(
    OCR_FILES.map(({key, saveAs}) => [key, join(modelDir, saveAs)]),
  );

/** Returns the model set in `modelDir`, or null if any of OCR_FILES is missing. */
export const findPublishedModels = ({modelDir}) => {
  const paths = resolveModelPaths(modelDir);
  if (!Object.values(paths).every(existsSync)) return null;
  return {
    ...paths,
    name: 'PP-OCRv6 small',
    detectionOptions: getTextDetectionPresetOptions('PP-OCRv6_small_det'),
  };
};

export const createOcr = settings =>
  createOcrClient(() => findPublishedModels(settings));
