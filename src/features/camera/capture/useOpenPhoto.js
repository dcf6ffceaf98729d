import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {MAX_PHOTO_SIDE_PIXELS} from '../../../../core/validation/camera.js';
import {outside} from '../../../config/outside.js';
import {convertToJpeg, pickImage} from '../../../services/images.js';
import {showToast} from '../../../store/toast.js';
import {addPendingPhoto} from '../pendingPhotos.js';

const CAPTURE_ERROR = "Couldn't take the photo. Try again.";
const PICK_ERROR = "Couldn't open that photo. Try another one.";

/** Captures or picks an image, downscales it and opens ScanResult with it. */
export const useOpenPhoto = () => {
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` disables the buttons.
  const isBusyRef = useRef(false);

  const openPhoto = async (getImageUri, errorMessage) => {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      const uri = await getImageUri();
      if (!uri) return;
      const photo = await convertToJpeg(uri, {
        maxSidePixels: MAX_PHOTO_SIDE_PIXELS,
      });
      addPendingPhoto(photo);
      outside.platform.deleteCachedFile(uri);
      if (navigation.isFocused()) navigation.navigate('ScanResult', {photo});
    } catch {
      showToast(errorMessage);
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  };

  return {
    isBusy,
    pickPhoto: () => openPhoto(pickImage, PICK_ERROR),
    capturePhoto: camera =>
      openPhoto(
        async () => (await camera.takePictureAsync()).uri,
        CAPTURE_ERROR,
      ),
  };
};
