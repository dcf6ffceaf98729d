import {recordedVoice} from './audio/index.js';
import {buildPack} from './buildPack.js';
import {readAllSources} from './readers/index.js';
import {ensureRecordings, ensureTexts} from './sources/index.js';

/** Builds the pack from every source. Rejects with a BuildError if one is unavailable. */
export const buildFullPack = async ({
  sourcesDirectory,
  packDirectory,
  cacheDirectory,
  pinned,
  log,
}) => {
  await ensureTexts({directory: sourcesDirectory, pinned, log});
  await ensureRecordings({directory: sourcesDirectory, pinned, log});
  log(`Reading the sources in ${sourcesDirectory}`);
  return buildPack({
    sources: readAllSources(sourcesDirectory),
    voice: recordedVoice(sourcesDirectory),
    directory: packDirectory,
    cacheDirectory,
    log,
  });
};
