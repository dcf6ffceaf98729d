import {http} from '../http/index.js';

export const getSettings = async () => (await http.get('/me/settings')).data;

export const patchSettings = async changes =>
  (await http.patch('/me/settings', changes)).data;
