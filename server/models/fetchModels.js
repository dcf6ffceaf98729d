// `npm run models:fetch [NAME…]`. The running server never contacts the hub.
import {OCR_FILES} from '../camera/ocrFiles.js';
import {readSetting} from '../config/settings.js';
import {
  DEFAULT_MODEL_FILE,
  SMALL_MODEL_FILE,
} from '../language-model/modelFiles.js';
import {
  downloadModelFiles,
  findMissingFiles,
  formatTotalSize,
} from './downloadModelFiles.js';

const FILES_BY_NAME = new Map([
  ['ocr', OCR_FILES],
  ['tutor', [DEFAULT_MODEL_FILE]],
  ['tutor-small', [SMALL_MODEL_FILE]],
]);
const DEFAULT_NAMES = ['ocr', 'tutor'];

const settings = {
  modelDir: readSetting(process.env, 'modelDir'),
  modelHubUrl: readSetting(process.env, 'modelHubUrl'),
};

const fetchModel = async name => {
  if (!FILES_BY_NAME.has(name)) {
    const knownNames = [...FILES_BY_NAME.keys()].join(', ');
    throw new Error(`Unknown model "${name}", expected one of: ${knownNames}`);
  }
  const files = findMissingFiles(FILES_BY_NAME.get(name), settings);
  if (files.length > 0) {
    console.log(`Downloading ${name} (${formatTotalSize(files)})`);
  }
  await downloadModelFiles(files, settings, {
    showProgress: process.stdout.isTTY,
  });
  console.log(`${name} is installed in ${settings.modelDir}`);
};

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : DEFAULT_NAMES) {
  try {
    await fetchModel(name);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
