import {http} from '../http/index.js';
import {postImage} from './postImage.js';

export const getUser = async () => (await http.get('/me')).data;

export const patchUser = async changes =>
  (await http.patch('/me', changes)).data;

export const deleteUser = () => http.delete('/me');

export const postPhoto = uri => postImage('/me/photo', uri);

export const getPhotoBytes = async photoUrl =>
  new Uint8Array(
    (await http.get(photoUrl, {responseType: 'arraybuffer'})).data,
  );
