export {
  chunkEnd,
  chunkIndexes,
  chunkSize,
  chunkStart,
  packId,
} from './chunks.js';
export {createDownloader} from './downloader.js';
export {speedOf} from './speed.js';
export {hasUpdate, phaseOf} from './state.js';
