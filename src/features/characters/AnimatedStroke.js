import {useEffect, useId} from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {ClipPath, Defs, G, Path} from 'react-native-svg';
import {formatSvgPath, measureLength} from '../../../core/handwriting/index.js';
import {computeDurationMs} from './useStrokePlayback.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// In glyph units; wider than any outline, which clips it.
const MEDIAN_WIDTH = 200;

/** Fills `stroke.outline` along `stroke.median`, once, on mount. */
export const AnimatedStroke = ({stroke, color}) => {
  const clipId = useId();
  const length = measureLength(stroke.median);
  const dashOffset = useSharedValue(length);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashOffset.get(),
  }));

  useEffect(() => {
    dashOffset.set(withTiming(0, {duration: computeDurationMs(stroke)}));
  }, [dashOffset, stroke]);

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={stroke.outline} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath
          d={formatSvgPath(stroke.median)}
          fill="none"
          stroke={color}
          strokeWidth={MEDIAN_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[length, 2 * length]}
          animatedProps={animatedProps}
        />
      </G>
    </>
  );
};
