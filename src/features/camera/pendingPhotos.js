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

/** Updates the saved URIs, and drops the photos whose file no longer exists. */
export const restorePendingPhotos = () => {
  const {photos} = usePendingPhotos.getState();
  if (photos.length === 0) return;
  const restoredPhotos = photos
    .map(photo => ({...photo, uri: outside.platform.findCachedFile(photo.uri)}))
    .filter(photo => photo.uri !== null);
  usePendingPhotos.setState({photos: restoredPhotos});
};
