import assert from 'node:assert/strict';
import {mkdir, mkdtemp, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {afterEach, beforeEach, test} from 'node:test';
import sharp from 'sharp';
import {stringify} from 'yaml';
import {getPackagedModels} from '../../dev/ocr.js';
import {drawSign} from '../../test/support/images.js';
import {createOcr, resolveModelPaths} from './createOcr.js';
import {readCharacters} from './ocr/readCharacters.js';

const SIZE = {width: 320, height: 160};
const packagedModels = getPackagedModels();
const packagedCharacters = await readCharacters(packagedModels.charactersPath);
const signImage = await drawSign([{text: '火锅', x: 100, y: 50}], SIZE);
const pixels = {...SIZE, data: await sharp(signImage).raw().toBuffer()};

let modelDir;
let ocr;

beforeEach(async () => {
  modelDir = await mkdtemp(join(tmpdir(), 'cidou-models-'));
  ocr = createOcr({modelDir});
});

afterEach(async () => {
  ocr.onApplicationShutdown();
  await rm(modelDir, {recursive: true});
});

const buildConfig = characters =>
  stringify({PostProcess: {character_dict: characters}});

/** Installs the packaged models under the published file names, with `config` as the YAML. */
const installModels = async config => {
  const paths = resolveModelPaths(modelDir);
  await mkdir(dirname(paths.charactersPath));
  await symlink(packagedModels.detectionPath, paths.detectionPath);
  await symlink(packagedModels.recognitionPath, paths.recognitionPath);
  await writeFile(paths.charactersPath, config);
};

const recognizeText = async () => {
  const [box] = await ocr.recognizeBoxes(pixels);
  return box.glyphs.map(glyph => glyph.candidates[0].text).join('');
};

test('returns null while the model directory is empty', async () => {
  assert.equal(await ocr.recognizeBoxes(pixels), null);
});

test('loads models that are installed after the first call', async () => {
  await ocr.recognizeBoxes(pixels);
  await installModels(buildConfig(packagedCharacters));
  assert.equal(await recognizeText(), '火锅');
});

test('rejects a character list that does not match the model', async () => {
  await installModels(buildConfig(['火', '锅']));
  await assert.rejects(recognizeText(), /6625 classes, expected 4/);
});

test('starts a new worker after a failure', async () => {
  await installModels(buildConfig(['火', '锅']));
  await assert.rejects(recognizeText());
  const {charactersPath} = resolveModelPaths(modelDir);
  await writeFile(charactersPath, buildConfig(packagedCharacters));
  assert.equal(await recognizeText(), '火锅');
});

test('parses every character_dict scalar as a string', async () => {
  const items = ['\u3000', '1', '~', 'n', "''''", '\\'].map(
    item => `  - ${item}`,
  );
  await installModels(
    ['PostProcess:', '  character_dict:', ...items].join('\n'),
  );
  const {charactersPath} = resolveModelPaths(modelDir);
  const characters = await readCharacters(charactersPath);
  assert.deepEqual(characters, ['\u3000', '1', '~', 'n', "'", '\\']);
});
