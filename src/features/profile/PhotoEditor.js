import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Avatar, Button, Notice, Row} from '../../components/index.js';
import {outside} from '../../config/outside.js';
import {
  CameraPermissionError,
  pickImage,
  takePhoto,
} from '../../services/images.js';
import {makeStyles, radius, useColors} from '../../theme/index.js';
import {usePhotoUpload} from './usePhotoUpload.js';

const SelectionError = ({error}) => {
  if (error instanceof CameraPermissionError) {
    return (
      <Notice error fill="card" message="Allow camera access to take a photo.">
        <Button
          kind="link"
          title="Settings"
          onPress={() => outside.platform.openSettings()}
        />
      </Notice>
    );
  }
  return (
    <Notice
      error
      fill="card"
      message="Couldn't open that picture. Try another one."
    />
  );
};

export const PhotoEditor = ({user}) => {
  const styles = useStyles();
  const colors = useColors();
  const {isUploading, selectionError, uploadError, selectPhoto, retryUpload} =
    usePhotoUpload();
  const buttonProps = {
    kind: 'secondary',
    disabled: isUploading,
    style: styles.button,
  };
  return (
    <>
      <View style={styles.frame}>
        <Avatar person={user} diameter={120} />
        {isUploading && (
          <ActivityIndicator
            aria-label="Uploading"
            size="large"
            color={colors.white}
            style={[StyleSheet.absoluteFill, styles.spinner]}
          />
        )}
      </View>
      <Row wrap>
        <Button
          {...buttonProps}
          icon="images-outline"
          title="Choose photo"
          onPress={() => selectPhoto(pickImage)}
        />
        <Button
          {...buttonProps}
          icon="camera-outline"
          title="Take photo"
          onPress={() => selectPhoto(takePhoto)}
        />
      </Row>
      {selectionError && <SelectionError error={selectionError} />}
      {uploadError && (
        <>
          <Notice
            error
            fill="card"
            message={`Your photo wasn't changed. ${uploadError.message}`}
          />
          <Button icon="refresh" title="Retry" onPress={retryUpload} />
        </>
      )}
    </>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    alignSelf: 'center',
    marginBottom: 8,
    borderWidth: 5,
    borderRadius: radius.pill,
    borderColor: colors.card,
  },
  spinner: {borderRadius: radius.pill, backgroundColor: colors.scrim},
  button: {flexGrow: 1, minHeight: 48, backgroundColor: colors.card},
}));
