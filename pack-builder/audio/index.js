export {countAudio, createAudioChecker} from './countAudio.js';
export {encodeAudio} from './encodeAudio.js';
export {recordedVoice} from './recordedVoice.js';
export {writeClips} from './writeClips.js';
