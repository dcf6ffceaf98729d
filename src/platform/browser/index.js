import {createAudioClip} from './audioClip.js';
import {jpegFormPart} from './jpegFormPart.js';
import {openDatabase} from './openDatabase.js';
import {packFiles} from './packFiles.js';
import {textFiles} from './textFiles.js';
import {tokenStorage} from './tokenStorage.js';

export const browserPlatform = {
  createAudioClip,
  jpegFormPart,
  openDatabase,
  packFiles,
  textFiles,
  tokenStorage,
};
