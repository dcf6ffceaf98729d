import {outside} from '../../config/outside.js';
import {http} from '../http/index.js';

// Covers a slow upload, the server's OCR queue and its language model.
const TRANSLATE_TIMEOUT_MS = 90_000;

export const translatePhoto = async (uri, signal) => {
  const form = new FormData();
  form.append('image', await outside.platform.jpegFormPart(uri));
  const config = {signal, timeout: TRANSLATE_TIMEOUT_MS};
  return (await http.post('/camera/translate', form, config)).data;
};

export const getScans = async signal =>
  (await http.get('/camera/scans', {signal})).data.scans;

export const deleteScan = id => http.delete(`/camera/scans/${id}`);
