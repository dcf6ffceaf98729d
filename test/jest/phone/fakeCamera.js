// The subsets of expo-camera and expo-image-manipulator that the app uses.
import {randomUUID} from 'node:crypto';
import {File, Paths} from 'expo-file-system';
import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';

const IMAGE_SIZE = {width: 640, height: 480};

/** `jpeg` holds the bytes of every captured image. */
export const camera = {jpeg: null};

const saveImage = async () => {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(camera.jpeg);
  return {...IMAGE_SIZE, uri: file.uri};
};

const permission = {granted: true, status: 'granted', canAskAgain: true};
const getPermission = async () => permission;

export const useCameraPermissions = () => [
  permission,
  getPermission,
  getPermission,
];

export const CameraView = ({ref, testID, style, onCameraReady}) => {
  useImperativeHandle(ref, () => ({takePictureAsync: saveImage}));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return <View testID={testID} style={style} />;
};

export const ImageManipulator = {
  manipulate: () => ({
    renderAsync: async () => ({
      ...IMAGE_SIZE,
      saveAsync: saveImage,
      release: () => {},
    }),
    release: () => {},
  }),
};
