import assert from 'node:assert/strict';
import {relative} from 'node:path';
import {after, afterEach, beforeEach, test} from 'node:test';
import {
  disk,
  listDiskFiles,
  mountEmptyDisk,
  unmountDisk,
} from '../support/download/fakes/expo-file-system.js';
import {packFiles} from '../support/download/nativePackFiles.js';
import {createPackDirectory} from '../support/download/packDirectory.js';
import {PACK_FILES_CONTRACT} from '../support/download/packFilesContract.js';

const packDirectory = createPackDirectory();
const pack = packDirectory.publishPack();
const otherPack = packDirectory.publishPack();
const {manifest, chunks} = pack;

beforeEach(mountEmptyDisk);
afterEach(unmountDisk);
after(packDirectory.deleteDirectory);

for (const [title, runCase] of Object.entries(PACK_FILES_CONTRACT)) {
  test(`native packFiles: ${title}`, () => runCase(packFiles, pack, otherPack));
}

test('native packFiles: savedChunks omits a chunk truncated by a full disk', async () => {
  disk.capacityBytes = 1.5 * manifest.chunkBytes;
  await packFiles.writeChunk(manifest, 0, chunks[0]);
  await assert.rejects(packFiles.writeChunk(manifest, 1, chunks[1]));
  assert.deepEqual(await packFiles.savedChunks(manifest), [0]);
});

test('native packFiles: the pack is stored in Documents/packs', async () => {
  await packFiles.writeChunk(manifest, 0, chunks[0]);
  assert.match(relative(disk.root, listDiskFiles()[0]), /^Documents\/packs\//);
});
