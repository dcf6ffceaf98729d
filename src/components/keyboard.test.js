import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  DeviceEventEmitter,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useKeyboard, watchKeyboard} from '../services/keyboard.js';
import {showToast} from '../store/toast.js';
import {FormScrollView} from './FormScrollView.js';
import {useBottomInset} from './Screen.js';
import {ToastHost} from './ToastHost.js';

const KEYBOARD_HEIGHT = 300;
const INSETS = {top: 59, bottom: 34, left: 0, right: 0};

const SafeArea = ({children}) => (
  <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
);

const showKeyboard = () => {
  const eventName = Platform.select({
    ios: 'keyboardWillShow',
    android: 'keyboardDidShow',
  });
  const event = {endCoordinates: {height: KEYBOARD_HEIGHT}};
  act(() => DeviceEventEmitter.emit(eventName, event));
};

beforeAll(watchKeyboard);
beforeEach(() => useKeyboard.setState({height: 0}));

test('a toast is positioned above the keyboard', () => {
  showToast('Saved');
  render(<ToastHost />);
  showKeyboard();
  const {bottom} = StyleSheet.flatten(screen.root.props.style);
  expect(bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test('the keyboard removes the bottom inset', () => {
  const {result} = renderHook(useBottomInset, {wrapper: SafeArea});
  expect(result.current).toBe(INSETS.bottom);
  showKeyboard();
  expect(result.current).toBe(0);
});

test('FormScrollView scrolls to an input that the keyboard covers', () => {
  const [inputTop, inputHeight, viewportHeight] = [400, 48, 250];
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (parent, onSuccess) =>
      onSuccess(0, inputTop, 300, inputHeight),
  });
  const scrollRef = createRef();
  render(<FormScrollView ref={scrollRef} />);
  showKeyboard();
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {height: viewportHeight}},
  });

  const [{y: offset}] = scrollRef.current.scrollTo.mock.lastCall;
  expect(offset).toBeLessThanOrEqual(inputTop);
  expect(offset + viewportHeight).toBeGreaterThan(inputTop + inputHeight);
});
