export {audioKeyOf, PAUSE, syllablesOf} from './audioKey.js';
export {syllableClipName, waysToSay} from './clipNames.js';
export {readAudio} from './readAudio.js';
export {SPELLING_SYLLABLES} from './spelling.js';
