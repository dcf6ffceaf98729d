import {ImpactFeedbackStyle, impactAsync} from 'expo-haptics';

// A device with no haptics refuses, which is nothing to tell the learner.
export const lightTap = () =>
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
