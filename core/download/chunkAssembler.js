import {chunkSize, chunkStart} from './chunks.js';

/**
 * Gathers network pieces into a chunk. It outlives a request, so a link that
 * never stays up for a whole chunk still gets there.
 */
export const createChunkAssembler = () => {
  let chunk = null;

  const filledOf = (pack, index) =>
    chunk?.pack === pack && chunk.index === index ? chunk.filled : 0;

  /** The offset in the pack of the next byte that a chunk needs. */
  const nextOffset = (pack, index) =>
    chunkStart(pack, index) + filledOf(pack, index);

  /** Takes what a chunk needs of a piece that starts at `offset`. Gives the chunk once it is whole. */
  const add = (pack, index, piece, offset) => {
    const from = nextOffset(pack, index) - offset;
    if (from >= piece.length) {
      return null;
    }
    if (filledOf(pack, index) === 0) {
      chunk = {
        pack,
        index,
        filled: 0,
        bytes: new Uint8Array(chunkSize(pack, index)),
      };
    }
    const {bytes, filled} = chunk;
    const needed = piece.subarray(from, from + bytes.length - filled);
    bytes.set(needed, filled);
    chunk.filled += needed.length;
    return chunk.filled === bytes.length ? bytes : null;
  };

  return {
    add,
    nextOffset,
    clearChunk: () => {
      chunk = null;
    },
    /** `{index, filled}` of the chunk that was begun, if any. */
    partial: pack => (chunk?.pack === pack ? chunk : null),
  };
};
