import {CameraView} from 'expo-camera';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/index.js';
import {lightTap} from '../../../services/haptics.js';
import {useOnline} from '../../../services/network.js';
import {makeStyles, radius, size} from '../../../theme/index.js';
import {CaptureControls} from './CaptureControls.js';
import {FramingGuide} from './FramingGuide.js';
import {NoPreview} from './NoPreview.js';
import {useOpenPhoto} from './useOpenPhoto.js';

const ONLINE_HINT = 'Aim at a sign, menu or note';
const OFFLINE_HINT = "You're offline. Photos are kept for later.";

/** While `isActive` is false the camera is released, and only the layout remains. */
export const Viewfinder = ({isActive}) => {
  const styles = useStyles();
  const isOnline = useOnline();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {isBusy, pickPhoto, capturePhoto} = useOpenPhoto();

  const handleCapture = () => {
    lightTap();
    capturePhoto(cameraRef.current);
  };

  const handleRetry = () => {
    setIsReady(false);
    setHasMountError(false);
  };

  if (hasMountError) {
    return (
      <NoPreview
        icon="videocam-off-outline"
        fill="coral"
        title="Couldn't start the camera"
        message="Another app may be using it. Close that app and try again.">
        <Button title="Try again" icon="refresh" onPress={handleRetry} />
      </NoPreview>
    );
  }
  return (
    <>
      <View style={styles.preview}>
        {isActive && (
          <CameraView
            ref={cameraRef}
            testID="camera-preview"
            facing="back"
            enableTorch={isTorchOn}
            responsiveOrientationWhenOrientationLocked
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasMountError(true)}
          />
        )}
        <FramingGuide hint={isOnline ? ONLINE_HINT : OFFLINE_HINT} />
      </View>
      <CaptureControls
        isReady={isReady}
        isBusy={isBusy}
        isTorchOn={isTorchOn}
        onPick={pickPhoto}
        onCapture={handleCapture}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
};

const useStyles = makeStyles(colors => ({
  preview: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: size.gutter,
    borderRadius: radius.sheet,
    backgroundColor: colors.onFill,
  },
}));
