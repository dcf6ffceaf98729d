import {http} from '../http/index.js';
import {postImage} from './postImage.js';

// Covers a slow upload, the server's OCR queue and its language model.
const TRANSLATE_TIMEOUT_MS = 90_000;

export const translatePhoto = (uri, signal) =>
  postImage('/camera/translate', uri, {signal, timeout: TRANSLATE_TIMEOUT_MS});

export const getScans = async signal =>
  (await http.get('/camera/scans', {signal})).data.scans;

export const deleteScan = id => http.delete(`/camera/scans/${id}`);
