import {ActivityIndicator} from 'react-native';
import {Icon, IconButton, Row, Touchable} from '../../../components/index.js';
import {
  makeStyles,
  radius,
  shadow,
  size,
  useColors,
} from '../../../theme/index.js';

export const CaptureControls = ({
  isReady,
  isBusy,
  isTorchOn,
  onPick,
  onCapture,
  onToggleTorch,
}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={styles.controls}>
      <IconButton
        icon="images-outline"
        iconSize={24}
        label="Choose a photo"
        disabled={isBusy}
        style={styles.sideButton}
        onPress={onPick}
      />
      <Touchable
        label="Take photo"
        disabled={!isReady || isBusy}
        aria-busy={isBusy}
        style={styles.shutter}
        onPress={onCapture}>
        {isBusy ? (
          <ActivityIndicator color={colors.onFill} aria-hidden />
        ) : (
          <Icon name="camera" size={28} color="onFill" />
        )}
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'flash' : 'flash-off-outline'}
        iconSize={24}
        label="Torch"
        fill={isTorchOn ? 'sun' : 'card'}
        disabled={!isReady}
        style={styles.sideButton}
        onPress={onToggleTorch}
      />
    </Row>
  );
};

const useStyles = makeStyles(colors => ({
  controls: {justifyContent: 'space-evenly', paddingVertical: 14},
  sideButton: {width: size.button, height: size.button},
  shutter: {
    ...shadow,
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 6,
    borderColor: colors.white,
    backgroundColor: colors.sky,
  },
}));
