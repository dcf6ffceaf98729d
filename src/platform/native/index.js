import {openSqlite} from '../openSqlite.js';
import {createAudioClip} from './audioClip.js';
import {jpegFormPart} from './jpegFormPart.js';
import {packFiles} from './packFiles.js';
import {textFiles} from './textFiles.js';
import {tokenStorage} from './tokenStorage.js';

export const nativePlatform = {
  createAudioClip,
  jpegFormPart,
  openDatabase: openSqlite,
  packFiles,
  textFiles,
  tokenStorage,
};
