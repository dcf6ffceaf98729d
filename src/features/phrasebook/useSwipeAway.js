import {useLayoutEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {size} from '../../theme/index.js';

const FAR_ENOUGH = 110;
const FLICK_SECONDS = 0.1;
const SLIDE = {duration: 160};

/** Swipes a row off to the left. `onAway(item)` resolves to whether it is really gone. */
export const useSwipeAway = (item, onAway) => {
  const offset = useSharedValue(0);

  // The list reuses a row for other items.
  useLayoutEffect(() => offset.set(0), [item, offset]);

  const gesture = useMemo(() => {
    const handleAway = async () => {
      if (!(await onAway(item))) {
        offset.set(withTiming(0, SLIDE));
      }
    };
    return Gesture.Pan()
      .activeOffsetX(-12)
      .failOffsetY([-12, 12])
      .onUpdate(event => offset.set(Math.min(0, event.translationX)))
      .onEnd(({translationX, velocityX}, wasReleased) => {
        const reach = translationX + velocityX * FLICK_SECONDS;
        const isAway = wasReleased && reach < -FAR_ENOUGH;
        offset.set(
          withTiming(isAway ? -size.column : 0, SLIDE, () => {
            if (isAway) {
              scheduleOnRN(handleAway);
            }
          }),
        );
      });
  }, [item, offset, onAway]);

  return {
    gesture,
    rowStyle: useAnimatedStyle(() => ({
      transform: [{translateX: offset.get()}],
    })),
    underlayStyle: useAnimatedStyle(() => ({
      opacity: offset.get() < 0 ? 1 : 0,
    })),
    isAtRest: () => offset.get() === 0,
  };
};
