import {Keyboard, Platform} from 'react-native';
import {create} from 'zustand';

/** `height` is 0 while the keyboard is hidden. On Android it excludes the navigation bar. */
export const useKeyboard = create(() => ({height: 0}));

export const watchKeyboard = () => {
  // Android emits no event before the keyboard's animation.
  const isIos = Platform.OS === 'ios';
  Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', event =>
    useKeyboard.setState({height: event.endCoordinates.height}),
  );
  Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
    useKeyboard.setState({height: 0}),
  );
};
