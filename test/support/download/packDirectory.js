import {
  copyFileSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {
  MANIFEST_FILE,
  PACK_FORMAT_VERSION,
  packFileName,
} from '../../../core/pack/format.js';
import {sha256} from '../../../pack-builder/sha256.js';

export const TEST_CHUNK_BYTES = 10_000;
const PADDING_CHUNK_COUNT = 9;

const writeDatabase = (path, {version, formatVersion, paddingBytes}) => {
  const database = new Database(path);
  database.exec(`
    PRAGMA synchronous = OFF;
    CREATE TABLE IF NOT EXISTS meta (key TEXT PRIMARY KEY, value TEXT) WITHOUT ROWID;
    REPLACE INTO meta VALUES ('version', '"${version}"'), ('formatVersion', '${formatVersion}');
    CREATE TABLE padding AS SELECT randomblob(${paddingBytes}) AS bytes;`);
  database.close();
};

const splitIntoChunks = (bytes, chunkBytes) => {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    chunks.push(bytes.subarray(offset, offset + chunkBytes));
  }
  return chunks;
};

/**
 * Creates a temporary server pack directory. Each published pack is a SQLite file of
 * at least ten chunks. With `basePackFile` it is a padded, searchable copy of that pack.
 */
export const createPackDirectory = ({
  basePackFile,
  chunkBytes = TEST_CHUNK_BYTES,
} = {}) => {
  const path = mkdtempSync(join(tmpdir(), 'cidou-packs-'));
  const temporaryFile = join(path, 'temporary');
  const getPackPath = ({version}) => join(path, packFileName(version));
  let publishCount = 0;

  const writeManifest = manifest => {
    writeFileSync(temporaryFile, JSON.stringify(manifest));
    renameSync(temporaryFile, join(path, MANIFEST_FILE));
  };

  const createDatabaseBytes = (version, formatVersion) => {
    if (basePackFile) {
      copyFileSync(basePackFile, temporaryFile);
    }
    const paddingBytes = PADDING_CHUNK_COUNT * chunkBytes;
    writeDatabase(temporaryFile, {version, formatVersion, paddingBytes});
    const bytes = readFileSync(temporaryFile);
    rmSync(temporaryFile);
    return bytes;
  };

  /** Returns `{manifest, bytes, chunks}`. */
  const publishPack = ({
    version = `2027.1.${++publishCount}`,
    formatVersion = PACK_FORMAT_VERSION,
    bytes = createDatabaseBytes(version, formatVersion),
  } = {}) => {
    const chunks = splitIntoChunks(bytes, chunkBytes);
    const manifest = {
      version,
      formatVersion,
      sizeBytes: bytes.length,
      sha256: sha256(bytes),
      chunkBytes,
      chunks: chunks.map(chunk => sha256(chunk)),
    };
    writeFileSync(temporaryFile, bytes);
    renameSync(temporaryFile, getPackPath(manifest));
    writeManifest(manifest);
    return {manifest, bytes, chunks};
  };

  return {
    path,
    getPackPath,
    publishPack,
    writeManifest,
    deletePack: ({manifest}) => rmSync(getPackPath(manifest)),
    deleteDirectory: () => rmSync(path, {recursive: true}),
  };
};
