import assert from 'node:assert/strict';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {createLanguageModel, findModelPath} from './createLanguageModel.js';

const modelDir = mkdtempSync(join(tmpdir(), 'cidou-models-'));
for (const fileName of ['a.gguf', 'larger.gguf', 'largest.gguf.unverified']) {
  writeFileSync(join(modelDir, fileName), fileName);
}
after(() => rmSync(modelDir, {recursive: true}));

test('a missing model directory yields no model', async () => {
  const settings = {modelDir: join(modelDir, 'missing')};
  assert.equal(await createLanguageModel(settings), null);
});

test('the largest GGUF file is the default', () => {
  assert.equal(findModelPath({modelDir}), join(modelDir, 'larger.gguf'));
});

for (const modelName of ['a', 'a.gguf']) {
  test(`CIDOU_MODEL_NAME=${modelName} selects a.gguf`, () => {
    assert.equal(
      findModelPath({modelDir, modelName}),
      join(modelDir, 'a.gguf'),
    );
  });
}

test('CIDOU_MODEL_NAME of a missing file is a settings error', () => {
  assert.throws(
    () => findModelPath({modelDir, modelName: 'b'}),
    /CIDOU_MODEL_NAME=b/,
  );
});

test('CIDOU_MODEL_URL takes precedence over the model directory', async () => {
  const modelUrl = 'http://localhost:8080';
  const model = await createLanguageModel({modelDir, modelUrl});
  assert.equal(model.name, 'localhost:8080');
});
