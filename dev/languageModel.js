import {OCR_FILES} from '../server/camera/ocrFiles.js';
import {createLanguageModel} from '../server/language-model/createLanguageModel.js';
import {SMALL_MODEL_FILE} from '../server/language-model/modelFiles.js';
import {
  downloadModelFiles,
  findMissingFiles,
  formatTotalSize,
} from '../server/models/downloadModelFiles.js';
import {createFallbackModel} from './tutor/fallbackModel.js';

/**
 * Returns the configured model, or else the rule-based fallback. With
 * `shouldDownload`, missing models are downloaded in the background, and the small
 * language model replaces the fallback once it is complete.
 */
export const createDevLanguageModel = async (
  settings,
  {shouldDownload = false, log = console.log} = {},
) => {
  const fallbackModel = createFallbackModel(settings);
  const shutdownController = new AbortController();
  const {signal} = shutdownController;
  let realModel = await createLanguageModel(settings);
  const getActiveModel = () => realModel ?? fallbackModel;

  /** Resolves to whether `files` were downloaded. It never rejects. */
  const downloadInBackground = async (description, files) => {
    const missingFiles = findMissingFiles(files, settings);
    if (!shouldDownload || missingFiles.length === 0) return false;
    log(
      `Downloading ${description} (${formatTotalSize(missingFiles)}) in the background; CIDOU_FETCH_MODELS=0 disables this.`,
    );
    try {
      await downloadModelFiles(missingFiles, settings, {signal});
      signal.throwIfAborted();
      log(`Downloaded ${description}.`);
      return true;
    } catch (error) {
      if (!signal.aborted) log(error.message);
      return false;
    }
  };

  const replaceFallback = async () => {
    log(
      'No language model is installed: the tutor uses its rule-based fallback.',
    );
    if (await downloadInBackground('the tutor model', [SMALL_MODEL_FILE])) {
      realModel = await createLanguageModel(settings);
    }
  };

  downloadInBackground('the OCR models', OCR_FILES);
  if (!realModel) replaceFallback();

  return {
    get name() {
      return getActiveModel().name;
    },
    get contextTokens() {
      return getActiveModel().contextTokens;
    },
    stream: request => getActiveModel().stream(request),
    async onApplicationShutdown() {
      shutdownController.abort();
      realModel?.onApplicationShutdown?.();
      await fallbackModel.onApplicationShutdown();
    },
  };
};
