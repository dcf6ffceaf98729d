import assert from 'node:assert/strict';

export const NO_PACKS = {installed: null, target: null};

const writeChunks = async (
  files,
  {manifest, chunks},
  indexes = chunks.keys(),
) => {
  for (const index of indexes) {
    await files.writeChunk(manifest, index, new Uint8Array(chunks[index]));
  }
};

const installPack = async (files, pack) => {
  await writeChunks(files, pack);
  await files.install(pack.manifest);
};

const withConnection = async (files, {manifest}, callback) => {
  const connection = await files.open(manifest);
  return callback(connection).finally(connection.close);
};

const assertIntact = async (connection, {manifest}) => {
  const row = await connection.get(
    "SELECT value, (SELECT * FROM pragma_integrity_check) AS integrity FROM meta WHERE key = 'version'",
  );
  assert.equal(JSON.parse(row.value), manifest.version);
  assert.equal(row.integrity, 'ok');
};

const assertOpens = (files, pack) =>
  withConnection(files, pack, connection => assertIntact(connection, pack));

const assertDeleted = async (files, pack) => {
  assert.deepEqual(await files.savedChunks(pack.manifest), []);
  await assert.rejects(assertOpens(files, pack), /no such table/);
};

/** Cases that every packFiles adapter must pass. Each receives an empty adapter and two packs. */
export const PACK_FILES_CONTRACT = {
  'savedChunks is initially empty': async (files, pack) => {
    assert.deepEqual(await files.savedChunks(pack.manifest), []);
  },

  'savedChunks is separate for each pack': async (files, pack, otherPack) => {
    await writeChunks(files, pack, [0, 1, 2]);
    await writeChunks(files, otherPack, [0]);
    assert.deepEqual(await files.savedChunks(pack.manifest), [0, 1, 2]);
    assert.deepEqual(await files.savedChunks(otherPack.manifest), [0]);
  },

  'readChunk returns chunks that were written in reverse order': async (
    files,
    pack,
  ) => {
    await writeChunks(files, pack, [...pack.chunks.keys()].reverse());
    for (const [index, chunk] of pack.chunks.entries()) {
      assert.ok(chunk.equals(await files.readChunk(pack.manifest, index)));
    }
  },

  'writeChunk overwrites only the given chunk': async (files, pack) => {
    await writeChunks(files, pack);
    const zeros = new Uint8Array(pack.manifest.chunkBytes);
    await files.writeChunk(pack.manifest, 0, zeros);
    await writeChunks(files, pack, [0]);
    await files.install(pack.manifest);
    await assertOpens(files, pack);
  },

  'install is idempotent': async (files, pack) => {
    await installPack(files, pack);
    await files.install(pack.manifest);
    await assertOpens(files, pack);
  },

  'install leaves another open pack readable': async (
    files,
    pack,
    otherPack,
  ) => {
    await installPack(files, pack);
    await withConnection(files, pack, async connection => {
      await installPack(files, otherPack);
      await assertOpens(files, otherPack);
      await assertIntact(connection, pack);
    });
  },

  'open returns a read-only connection': async (files, pack) => {
    await installPack(files, pack);
    await assert.rejects(
      withConnection(files, pack, connection =>
        connection.exec('DELETE FROM meta'),
      ),
      /readonly/,
    );
  },

  'keepOnly accepts empty storage': async files => {
    await assert.doesNotReject(files.keepOnly(NO_PACKS));
  },

  'keepOnly keeps the given packs': async (files, pack, otherPack) => {
    await installPack(files, pack);
    await writeChunks(files, otherPack, [0, 1]);
    await files.keepOnly({
      installed: pack.manifest,
      target: otherPack.manifest,
    });
    await assertOpens(files, pack);
    assert.deepEqual(await files.savedChunks(otherPack.manifest), [0, 1]);
  },

  'keepOnly deletes other packs': async (files, pack, otherPack) => {
    await installPack(files, pack);
    await installPack(files, otherPack);
    await files.keepOnly({installed: otherPack.manifest, target: null});
    await assertDeleted(files, pack);
  },

  // expo-sqlite has six file slots on the web, so a leak fails within seven rounds.
  'keepOnly releases the storage of each deleted pack': async (files, pack) => {
    for (let round = 0; round < 7; round++) {
      const manifest = {...pack.manifest, sha256: String(round).repeat(64)};
      await installPack(files, {...pack, manifest});
      await files.keepOnly(NO_PACKS);
      await assertDeleted(files, {...pack, manifest});
    }
  },

  'freeBytes exceeds the size of a small pack': async (files, {manifest}) => {
    assert.ok((await files.freeBytes()) > manifest.sizeBytes);
  },

  'bytesToInstall is at most one copy of the pack': async (
    files,
    {manifest},
  ) => {
    const byteCount = await files.bytesToInstall(manifest);
    assert.ok(byteCount >= 0 && byteCount <= manifest.sizeBytes);
  },
};
