import {outside} from '../../config/outside.js';
import {createAccountStore} from '../../store/accountStore.js';

/** The `{uri, width, height}` of each untranslated photo, newest first. */
export const usePendingPhotos = createAccountStore(
  {photos: []},
  {name: 'pendingPhotos'},
);

export const addPendingPhoto = photo =>
  usePendingPhotos.setState(({photos}) => ({photos: [photo, ...photos]}));

export const removePendingPhoto = uri =>
  usePendingPhotos.setState(({photos}) => ({
    photos: photos.filter(photo => photo.uri !== uri),
  }));

export const discardPhoto = uri => {
  removePendingPhoto(uri);
  outside.platform.deleteCachedFile(uri);
};
