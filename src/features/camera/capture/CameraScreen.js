import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCameraPermissions} from 'expo-camera';
import {useEffect} from 'react';
import {
  Button,
  IconButton,
  LoadingView,
  Screen,
  TabHeader,
} from '../../../components/index.js';
import {outside} from '../../../config/outside.js';
import {onForeground} from '../../../services/foreground.js';
import {showToast} from '../../../store/toast.js';
import {Gate} from '../../subscription/index.js';
import {NoPreview} from './NoPreview.js';
import {PendingPhotoCard} from './PendingPhotoCard.js';
import {Viewfinder} from './Viewfinder.js';

// On Android, `canAskAgain` stays true after one denial or an expired one-time grant.
const PermissionDenied = ({canAskAgain, onRequest}) => (
  <NoPreview
    icon="videocam-off-outline"
    fill="sun"
    title="Camera access is off"
    message="Cidou needs the camera to read signs, menus and handwriting.">
    {canAskAgain && (
      <Button title="Allow the camera" icon="camera" onPress={onRequest} />
    )}
    <Button
      kind={canAskAgain ? 'secondary' : 'primary'}
      title="Open Settings"
      icon="settings-outline"
      onPress={() => outside.platform.openSettings()}
    />
  </NoPreview>
);

const CameraPermissionGate = ({children}) => {
  const [permission, requestPermission, getPermission] = useCameraPermissions();
  // The user can change the permission in the system settings.
  useEffect(() => onForeground(getPermission), [getPermission]);

  // The system can deny a repeated request without showing a prompt.
  const handleRequestAgain = async () => {
    const {granted} = await requestPermission();
    if (!granted) showToast('The camera is still off. Allow it in Settings.');
  };

  if (!permission) {
    return <LoadingView message="Starting the camera…" />;
  }
  if (permission.granted) {
    return children;
  }
  if (permission.status === 'denied') {
    return (
      <PermissionDenied
        canAskAgain={permission.canAskAgain}
        onRequest={handleRequestAgain}
      />
    );
  }
  return (
    <NoPreview
      icon="camera-outline"
      fill="mint"
      title="Translate what you see"
      message="Take a photo of a sign, menu or note. Our server reads it and doesn't keep it.">
      <Button
        title="Use the camera"
        icon="camera"
        onPress={requestPermission}
      />
    </NoPreview>
  );
};

export const CameraScreen = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <Gate feature="camera">
      <Screen>
        <TabHeader title="Camera" twin="拍照">
          <IconButton
            icon="time-outline"
            label="Recent scans"
            onPress={() => navigation.navigate('RecentScans')}
          />
        </TabHeader>
        {isFocused && <PendingPhotoCard />}
        <CameraPermissionGate>
          {/* `key` resets the torch and any unfinished capture on blur. */}
          <Viewfinder key={String(isFocused)} isActive={isFocused} />
        </CameraPermissionGate>
      </Screen>
    </Gate>
  );
};
