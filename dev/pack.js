import {existsSync} from 'node:fs';
import path from 'node:path';
import {BuildError} from '../pack-builder/BuildError.js';
import {readFolders} from '../pack-builder/settings.js';
import {ensureRecordings, ensureTexts} from '../pack-builder/sources/index.js';
import {currentPack} from '../pack-builder/write/publish.js';
import {buildIfStale, builderFingerprint} from './packFreshness.js';

const SHARED_SOURCES = path.join(import.meta.dirname, '../../shared/sources');

const WITHOUT_TEXTS =
  'Carrying on with the smaller pack of CC-CEDICT and our own content. Left out: Wiktionary, CedPane, the wordnets, HSK levels, wordfreq, the Tatoeba and HSK sentences, and the recordings (a synthetic voice stands in).';
const WITHOUT_RECORDINGS =
  'Carrying on without the recordings: a synthetic voice stands in.';

/** Tries to get the pinned sources, and says what a failure leaves out. */
export const gatherSources = async options => {
  const succeeds = async (ensure, consequence) => {
    try {
      await ensure(options);
      return true;
    } catch (error) {
      if (!(error instanceof BuildError)) {
        throw error;
      }
      options.log(error.message);
      options.log(consequence);
      return false;
    }
  };
  const hasTexts = await succeeds(ensureTexts, WITHOUT_TEXTS);
  const hasRecordings =
    hasTexts && (await succeeds(ensureRecordings, WITHOUT_RECORDINGS));
  return {hasTexts, hasRecordings};
};

const buildDevPack = async ({hasTexts, hasRecordings}, directories, log) => {
  log('Building the dictionary pack');
  // Loaded only now: the builder's tables would slow down every start.
  const {recordedVoice} = await import('../pack-builder/audio/index.js');
  const {buildPack} = await import('../pack-builder/buildPack.js');
  const {readAllSources, readNpmSources} =
    await import('../pack-builder/readers/index.js');
  const {syntheticVoice} = await import('./voice/index.js');
  return buildPack({
    sources: hasTexts
      ? readAllSources(directories.sourcesDirectory)
      : readNpmSources(),
    voice: hasRecordings
      ? recordedVoice(directories.sourcesDirectory)
      : syntheticVoice(),
    directory: directories.packDirectory,
    cacheDirectory: directories.cacheDirectory,
    log,
  });
};

/** Returns the builder's directories. CIDOU_SOURCES defaults to SHARED_SOURCES if that exists. */
export const readDevDirectories = (env = process.env) => {
  const sharedSources = existsSync(SHARED_SOURCES) ? SHARED_SOURCES : undefined;
  return readFolders({
    ...env,
    CIDOU_SOURCES: env.CIDOU_SOURCES || sharedSources,
  });
};

/** Returns the directory of an up-to-date pack. One named by CIDOU_PACK_DIR is used as it is. */
export const ensureDevPack = async ({
  env = process.env,
  log = console.log,
} = {}) => {
  const directories = readDevDirectories(env);
  const directory = directories.packDirectory;

  if (env.CIDOU_PACK_DIR) {
    if (!currentPack(directory)) {
      throw new BuildError(
        `CIDOU_PACK_DIR=${directory} contains no pack. Unset it, or run "npm run pack:build".`,
      );
    }
    return directory;
  }
  const available = await gatherSources({
    directory: directories.sourcesDirectory,
    log,
  });
  await buildIfStale({
    directory,
    inputs: JSON.stringify({...available, builder: builderFingerprint()}),
    build: () => buildDevPack(available, directories, log),
  });
  return directory;
};
