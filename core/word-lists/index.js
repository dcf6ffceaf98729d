export {exportWordList} from './exportWordList.js';
export * from './limits.js';
export {parseWordList} from './parseWordList.js';
export * from './previewImport.js';
