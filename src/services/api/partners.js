import {http} from '../http/index.js';

export const getPartners = async signal =>
  (await http.get('/partners', {signal})).data;

export const postPartner = async inviteCode =>
  (await http.post('/partners', {inviteCode})).data;

export const deletePartner = async id =>
  (await http.delete(`/partners/${id}`)).data;
