export {MAX_RESULTS} from './indexFormat.js';
export {matchesWord} from './matchesWord.js';
export {cleanQuery} from './normalize.js';
export {searchEntries} from './search.js';
