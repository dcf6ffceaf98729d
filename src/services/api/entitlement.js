import {http} from '../http/index.js';

export const getEntitlement = async () =>
  (await http.get('/me/entitlement')).data;

export const postReceipt = async receipt =>
  (await http.post('/me/receipts', {receipt})).data;

export const postOpenedEntries = async opened =>
  (await http.post('/me/opened-entries', {opened})).data;
