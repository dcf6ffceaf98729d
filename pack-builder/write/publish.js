import {
  existsSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {
  CHUNK_BYTES,
  MANIFEST_FILE,
  PACK_FORMAT_VERSION,
  packFileName,
} from '../../core/pack/format.js';
import {sha256} from '../sha256.js';

const manifestOf = (bytes, version) => ({
  version,
  formatVersion: PACK_FORMAT_VERSION,
  sizeBytes: bytes.length,
  sha256: sha256(bytes),
  chunkBytes: CHUNK_BYTES,
  chunks: Array.from(
    {length: Math.ceil(bytes.length / CHUNK_BYTES)},
    (_, index) =>
      sha256(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
  ),
});

/**
 * Makes a finished file the folder's current pack. The manifest changes last, in
 * one rename, and older packs stay for the downloads that are under way.
 */
export const publishPack = (builtFile, {directory, version}) => {
  const manifest = manifestOf(readFileSync(builtFile), version);
  const file = path.join(directory, packFileName(version));
  renameSync(builtFile, file);
  writeFileSync(`${builtFile}.json`, JSON.stringify(manifest), {flush: true});
  renameSync(`${builtFile}.json`, path.join(directory, MANIFEST_FILE));
  return {directory, file, manifest};
};

/** The folder's current pack, or null when there is none or its file is incomplete. */
export const currentPack = directory => {
  const manifestFile = path.join(directory, MANIFEST_FILE);
  if (!existsSync(manifestFile)) {
    return null;
  }
  const manifest = JSON.parse(readFileSync(manifestFile, 'utf8'));
  const file = path.join(directory, packFileName(manifest.version));
  const size = statSync(file, {throwIfNoEntry: false})?.size;
  return size === manifest.sizeBytes ? {directory, file, manifest} : null;
};
