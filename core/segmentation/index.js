export {toSimplified} from './script.js';
export {createSegmenter, groupBySpelling, segment} from './segment.js';
export {hasHanzi, spellingsIn} from './text.js';
