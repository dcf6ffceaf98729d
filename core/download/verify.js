import {chunkEnd, chunkIndexes, chunkStart} from './chunks.js';
import {Failure, stopIfAborted} from './errors.js';

export const findMissingChunks = async (files, pack) => {
  const saved = new Set(await files.savedChunks(pack));
  return chunkIndexes(pack).filter(index => !saved.has(index));
};

/** Checks the whole download as it is on disk. Gives the chunks to fetch again, if any. */
export const findDamagedChunks = async ({files, sha256, signal}, pack) => {
  // Native digests take one buffer, and one in JavaScript would need half a minute.
  const whole = new Uint8Array(pack.sizeBytes);
  const placeOf = index =>
    whole.subarray(chunkStart(pack, index), chunkEnd(pack, index));

  for (const index of await files.savedChunks(pack)) {
    stopIfAborted(signal);
    placeOf(index).set(await files.readChunk(pack, index));
  }
  if ((await sha256(whole)) === pack.sha256) {
    return [];
  }

  const damaged = [];
  for (const index of chunkIndexes(pack)) {
    if ((await sha256(placeOf(index).slice())) !== pack.chunks[index]) {
      damaged.push(index);
    }
  }
  if (damaged.length === 0) {
    throw new Failure('checksum');
  }
  return damaged;
};
