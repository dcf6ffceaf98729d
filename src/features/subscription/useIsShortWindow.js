import {useWindowDimensions} from 'react-native';

const MIN_FULL_HEIGHT = 720;

/** Whether the benefits list would push the purchase controls off the screen. */
export const useIsShortWindow = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_FULL_HEIGHT;
};
