import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {getTextDetectionPresetOptions} from 'paddleocr';
import {parse} from 'yaml';
import {createOcrClient} from './ocr/createOcrClient.js';
import {OCR_FILES} from './ocrFiles.js';

/** Returns `{detectionPath, recognitionPath, configPath}` under `modelDir`. */
export const resolveModelPaths = modelDir =>
  Object.fromEntries(
    OCR_FILES.map(({key, saveAs}) => [key, join(modelDir, saveAs)]),
  );

/** Returns the model set in `modelDir`, or null if any of OCR_FILES is missing. */
export const findPublishedModels = async ({modelDir}) => {
  const paths = resolveModelPaths(modelDir);
  if (!Object.values(paths).every(existsSync)) return null;
  // The failsafe schema parses scalars such as 1 and ~ as strings.
  const config = parse(await readFile(paths.configPath, 'utf8'), {
    schema: 'failsafe',
  });
  return {
    ...paths,
    name: 'PP-OCRv6 small',
    detectionOptions: getTextDetectionPresetOptions('PP-OCRv6_small_det'),
    characters: config.PostProcess.character_dict,
  };
};

export const createOcr = settings =>
  createOcrClient(() => findPublishedModels(settings));
