import {renderHook} from '@testing-library/react-native';
import {useSingleTap} from './useSingleTap.js';

/** Taps Download, then the Pause that replaces it `delayMs` later. Returns the pause mock. */
const tapTwice = delayMs => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  const pauseDownload = jest.fn();
  const {result, rerender} = renderHook(
    ({action}) => useSingleTap(action, pauseDownload),
    {initialProps: {action: jest.fn()}},
  );
  result.current();
  rerender({action: pauseDownload});
  now.mockReturnValue(delayMs);
  result.current();
  return pauseDownload;
};

test('a double tap on Download does not pause', () => {
  expect(tapTwice(150)).not.toHaveBeenCalled();
});

test('a tap 600 ms after Download pauses', () => {
  expect(tapTwice(600)).toHaveBeenCalledTimes(1);
});
