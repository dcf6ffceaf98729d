import {sizeOfChunks} from './chunks.js';
import {Failure} from './errors.js';

/** Left free, so that a download never stops a review from being saved. */
export const SPARE_BYTES = 10_000_000;

const neededBytes = ({files, getState}) => {
  const {target, missing} = getState();
  return (
    SPARE_BYTES +
    (target ? sizeOfChunks(target, missing) + files.bytesToInstall(target) : 0)
  );
};

export const requireSpace = async run => {
  const shortfall = neededBytes(run) - (await run.files.freeBytes());
  if (shortfall > 0) {
    throw new Failure('space', shortfall);
  }
};

/** Each platform words a full disk differently, so the free space is asked instead. */
export const explainStorageError = async run => {
  const refusal = await requireSpace(run).catch(error => error);
  return refusal instanceof Failure
    ? refusal
    : new Failure('storage', neededBytes(run));
};
