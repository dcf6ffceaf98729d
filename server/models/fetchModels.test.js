import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {startFakeModelHub} from '../../test/support/fakeModelHub.js';
import {OCR_FILES} from '../camera/ocrFiles.js';
import {DEFAULT_MODEL_FILE} from '../language-model/modelFiles.js';
import {findMissingFiles} from './downloadModelFiles.js';

const FILES = [DEFAULT_MODEL_FILE, ...OCR_FILES];

const startHub = t => startFakeModelHub(t, FILES, Buffer.from('weights'));

const runCommand = ({modelHubUrl, modelDir}, ...names) =>
  promisify(execFile)(
    process.execPath,
    ['server/models/fetchModels.js', ...names],
    {
      env: {CIDOU_MODEL_HUB_URL: modelHubUrl, CIDOU_MODEL_DIR: modelDir},
    },
  );

test('models:fetch downloads the default models', async t => {
  const {settings} = await startHub(t);
  await runCommand(settings);
  assert.deepEqual(findMissingFiles(FILES, settings), []);
});

test('models:fetch rejects an unknown model name', async t => {
  const {settings} = await startHub(t);
  await assert.rejects(runCommand(settings, 'large'), /Unknown model "large"/);
});
