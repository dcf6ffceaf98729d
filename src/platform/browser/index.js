import {deleteCachedFile} from './deleteCachedFile.js';
import {findCachedFile} from './findCachedFile.js';
import {jpegFormPart} from './jpegFormPart.js';
import {openDatabase} from './openDatabase.js';
import {openSettings} from './openSettings.js';
import {packFiles} from './packFiles.js';
import {playSound} from './playSound.js';
import {textFiles} from './textFiles.js';
import {tokenStorage} from './tokenStorage.js';

export const browserPlatform = {
  deleteCachedFile,
  findCachedFile,
  jpegFormPart,
  openDatabase,
  openSettings,
  packFiles,
  playSound,
  textFiles,
  tokenStorage,
};
