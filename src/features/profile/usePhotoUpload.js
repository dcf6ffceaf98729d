import {useMutation} from '@tanstack/react-query';
import {PHOTO_SIDE_PIXELS} from '../../../core/validation/profile.js';
import {outside} from '../../config/outside.js';
import {postPhoto} from '../../services/api/profile.js';
import {convertToJpeg} from '../../services/images.js';
import {mergeIntoUser} from '../../services/user.js';
import {showToast} from '../../store/toast.js';

/** Returns the URI of a square JPEG of the image that `selectImage` yields, or null on cancel. */
const preparePhoto = async selectImage => {
  const originalUri = await selectImage({isSquare: true, cameraType: 'front'});
  if (!originalUri) {
    return null;
  }
  try {
    const {uri} = await convertToJpeg(originalUri, {
      maxSidePixels: PHOTO_SIDE_PIXELS,
      isSquare: true,
    });
    return uri;
  } finally {
    outside.platform.deleteCachedFile(originalUri);
  }
};

const uploadPhoto = async uri => {
  const {photoUrl} = await postPhoto(uri);
  await mergeIntoUser({photoUrl});
  outside.platform.deleteCachedFile(uri);
  showToast('Photo saved');
};

/** `selectPhoto` takes `pickImage` or `takePhoto`. A failed upload keeps its file for `retryUpload`. */
export const usePhotoUpload = () => {
  const upload = useMutation({mutationFn: uploadPhoto});
  const selection = useMutation({
    mutationFn: preparePhoto,
    onSuccess: uri => {
      if (uri) {
        upload.mutate(uri);
      }
    },
  });
  return {
    isUploading: upload.isPending,
    selectionError: selection.error,
    uploadError: upload.error,
    selectPhoto: selection.mutate,
    retryUpload: () => upload.mutate(upload.variables),
  };
};
