import {existsSync, readdirSync, statSync} from 'node:fs';
import {basename, join} from 'node:path';
import {SettingsError} from '../config/settings.js';
import {createLocalModel} from './localModel.js';
import {createQueuedModel} from './queuedModel.js';
import {createRemoteModel} from './remoteModel.js';

const QUEUE_LENGTH_PER_SLOT = 4;

/** Returns the path of `modelName`, or else of the largest GGUF file in `modelDir`. */
export const findModelPath = ({modelDir, modelName}) => {
  if (modelName) {
    const modelPath = join(modelDir, `${basename(modelName, '.gguf')}.gguf`);
    if (existsSync(modelPath)) return modelPath;
    throw new SettingsError(
      `CIDOU_MODEL_NAME=${modelName}: ${modelPath} does not exist`,
    );
  }
  if (!existsSync(modelDir)) return undefined;
  return readdirSync(modelDir)
    .filter(fileName => fileName.endsWith('.gguf'))
    .map(fileName => join(modelDir, fileName))
    .sort((a, b) => statSync(b).size - statSync(a).size)[0];
};

const addQueue = (model, slotCount) =>
  createQueuedModel(model, {
    slotCount,
    maxQueueLength: slotCount * QUEUE_LENGTH_PER_SLOT,
  });

/** Returns the model at `modelUrl`, else the one in `modelDir`, else null. */
export const createLanguageModel = async settings => {
  if (settings.modelUrl) {
    return addQueue(createRemoteModel(settings), settings.modelParallel);
  }
  const modelPath = findModelPath(settings);
  return modelPath ? addQueue(createLocalModel(modelPath, settings), 1) : null;
};
