import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import {Platform} from 'react-native';

// On Android, impactAsync drives the Vibrator, which Expo advises against for haptics.
const playLightImpact = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);

// The call rejects on a device with no haptic hardware, which needs no handling.
export const lightTap = () => playLightImpact().catch(() => {});
