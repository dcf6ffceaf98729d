import {openSqlite} from '../openSqlite.js';
import {createAudioClip} from './audioClip.js';
import {deleteCachedFile} from './deleteCachedFile.js';
import {jpegFormPart} from './jpegFormPart.js';
import {openSettings} from './openSettings.js';
import {packFiles} from './packFiles.js';
import {textFiles} from './textFiles.js';
import {tokenStorage} from './tokenStorage.js';

export const nativePlatform = {
  createAudioClip,
  deleteCachedFile,
  jpegFormPart,
  openDatabase: openSqlite,
  openSettings,
  packFiles,
  textFiles,
  tokenStorage,
};
