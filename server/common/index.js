export {ApiError} from './ApiError.js';
export {ClientAddress, CurrentUser, IS_PUBLIC, Public} from './decorators.js';
export {describeError} from './error.filter.js';
export {AcceptsImage, notAnImage, UploadedImage} from './imageUpload.js';
export * from './parts.js';
