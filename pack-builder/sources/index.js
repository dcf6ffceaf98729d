import {readFileSync} from 'node:fs';
import {downloadFiles} from './downloadFiles.js';
import {fetchRecordings} from './fetchRecordings.js';

const PINNED = JSON.parse(
  readFileSync(new URL('pinned.json', import.meta.url), 'utf8'),
);

const megabytes = bytes => (bytes / 1e6).toFixed(1);

/** Brings the word lists and sentences into the cache, logging every tenth. */
export const ensureTexts = ({directory, log, pinned = PINNED}) => {
  let lastTenth = -1;
  return downloadFiles(pinned.files, {
    directory,
    onProgress: ({receivedBytes, totalBytes}) => {
      const tenth = Math.floor((receivedBytes / totalBytes) * 10);
      if (tenth > lastTenth) {
        lastTenth = tenth;
        log(
          `Downloading words and sentences: ${megabytes(receivedBytes)} of ${megabytes(totalBytes)} MB`,
        );
      }
    },
  });
};

export const ensureRecordings = ({directory, log, pinned = PINNED}) =>
  fetchRecordings(pinned.recordings, {
    directory,
    onProgress: ({receivedBytes}) =>
      log(`Downloading recordings: ${megabytes(receivedBytes)} MB`),
  });
