import {useWindowDimensions} from 'react-native';

const MIN_FULL_HEIGHT = 720;

/** Returns true when the window height, divided by the font scale, is below MIN_FULL_HEIGHT. */
export const useIsShortWindow = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_FULL_HEIGHT;
};
