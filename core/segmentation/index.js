export {toSimplified} from './script.js';
export {createSegmenter, splitHeadword, segment} from './segment.js';
export {hasHanzi, spellingsIn} from './text.js';
