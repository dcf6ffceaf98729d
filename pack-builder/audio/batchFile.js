import {randomUUID} from 'node:crypto';
import {readFileSync, renameSync, writeFileSync} from 'node:fs';
import {decode, encode} from '@msgpack/msgpack';

export const readBatch = file => decode(readFileSync(file));

/** Renamed into place, so that a build running beside never reads half of it. */
export const writeBatch = (file, clips) => {
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, encode(clips));
  renameSync(draft, file);
};
