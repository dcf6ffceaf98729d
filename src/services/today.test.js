import {act, renderHook} from '@testing-library/react-native';
import {useToday} from './today.js';

test('useToday updates at midnight while the app is in the foreground', () => {
  jest.useFakeTimers({now: new Date(2025, 11, 31, 23, 59, 58)});
  const {result} = renderHook(useToday);
  expect(result.current).toBe('2025-12-31');
  act(() => jest.advanceTimersByTime(5000));
  expect(result.current).toBe('2026-01-01');
  jest.useRealTimers();
});
