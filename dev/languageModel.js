export {createLanguageModel as createDevLanguageModel} from '../server/language-model/createLanguageModel.js';
