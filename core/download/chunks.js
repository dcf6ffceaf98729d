/** Names a pack's files on the device. Different bytes never share a name. */
export const packId = pack => pack.sha256.slice(0, 16);

export const packEtag = version => `"${version}"`;

export const isSamePack = (a, b) => a?.sha256 === b?.sha256;

export const chunkIndexes = pack => pack.chunks.map((_, index) => index);

export const chunkStart = (pack, index) => index * pack.chunkBytes;

export const chunkEnd = (pack, index) =>
  Math.min(pack.sizeBytes, chunkStart(pack, index + 1));

export const chunkSize = (pack, index) =>
  chunkEnd(pack, index) - chunkStart(pack, index);

export const sizeOfChunks = (pack, indexes) =>
  indexes.reduce((sum, index) => sum + chunkSize(pack, index), 0);

/** Where the first unbroken run of the sorted `missing` chunks ends. */
export const endOfFirstGap = (pack, missing) =>
  chunkEnd(
    pack,
    missing.find((index, place) => missing[place + 1] !== index + 1),
  );
