import {encodeAudio} from './encodeAudio.js';
import {writeClips} from './writeClips.js';

export {countAudio} from './countAudio.js';
export {recordedVoice} from './recordedVoice.js';
export {encodeAudio, writeClips};

/**
 * Gives a pack the clips that say its entries and any text made of them.
 *
 * A voice is `{id, credits, batchCount, loaderUrl, catalogue, fingerprintOf}`.
 * `catalogue(entries)` names the source of each whole word and of each speaker's
 * syllables, and the module at `loaderUrl` turns sources into sound in a worker.
 */
export const writeAudio = async (database, options) =>
  writeClips(database, await encodeAudio(options));
