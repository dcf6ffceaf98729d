import {setTimeout as sleep} from 'node:timers/promises';

const SLICES_A_SECOND = 50;
// Timers fire late, so the link may catch up by this much. Idle time earns no more.
const CATCH_UP_MS = 20;

/** One link that all transfers share. A `bytesPerSecond` of null is no limit. */
export const createLink = () => {
  let freeAt = 0;
  const link = {
    bytesPerSecond: null,

    /** Gives a stream's bytes no faster than the link carries them. */
    async *carry(stream) {
      for await (let piece of stream) {
        while (link.bytesPerSecond && piece.length > 0) {
          const slice = piece.subarray(
            0,
            Math.ceil(link.bytesPerSecond / SLICES_A_SECOND),
          );
          const now = performance.now();
          freeAt =
            Math.max(freeAt, now - CATCH_UP_MS) +
            (slice.length * 1000) / link.bytesPerSecond;
          if (freeAt > now) await sleep(freeAt - now);
          yield slice;
          piece = piece.subarray(slice.length);
        }
        if (piece.length > 0) yield piece;
      }
    },
  };
  return link;
};
