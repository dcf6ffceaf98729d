export {encodeFeatures, extractFeatures} from './features.js';
export {formatSvgPath, measureLength, resampleStroke} from './geometry.js';
export {createRecognizer} from './recognizer.js';
