import {openSqlite} from '../openSqlite.js';
import {deleteCachedFile} from './deleteCachedFile.js';
import {jpegFormPart} from './jpegFormPart.js';
import {openSettings} from './openSettings.js';
import {packFiles} from './packFiles.js';
import {playSound} from './playSound.js';
import {textFiles} from './textFiles.js';
import {tokenStorage} from './tokenStorage.js';

export const nativePlatform = {
  deleteCachedFile,
  jpegFormPart,
  openDatabase: openSqlite,
  openSettings,
  packFiles,
  playSound,
  textFiles,
  tokenStorage,
};
