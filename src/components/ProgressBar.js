import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {radius, useColors} from '../theme/index.js';

/** `share` runs from 0 to 1. */
export const ProgressBar = ({
  share,
  label,
  height = 12,
  fill = 'sky',
  track = 'inset',
  style,
}) => {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, share * 100));
  const width = useAnimatedStyle(
    () => ({width: withTiming(`${percent}%`, {duration: 200})}),
    [percent],
  );
  const bar = {height, borderRadius: radius.pill, overflow: 'hidden'};
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[bar, {backgroundColor: colors[track]}, style]}>
      <Animated.View style={[bar, {backgroundColor: colors[fill]}, width]} />
    </View>
  );
};
