import {memo, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {formatSvgPath} from '../../../../core/handwriting/index.js';
import {PracticeGrid} from '../../../components/index.js';
import {beanCorners, makeStyles, useColors} from '../../../theme/index.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const LINE_WIDTH = 6;

const FinishedStroke = memo(({stroke}) => <Path d={formatSvgPath(stroke)} />);

/**
 * Draws `strokes`, and passes each new stroke to `onStrokeEnd` as `[x, y]` points.
 * The active stroke renders on the UI thread, so recognition never delays it.
 */
export const DrawingCanvas = ({strokes, onStrokeEnd}) => {
  const styles = useStyles();
  const colors = useColors();
  const [layout, setLayout] = useState({width: 0, height: 0});
  const activeStroke = useSharedValue([]);
  const isDrawing = useSharedValue(false);
  const activePathProps = useAnimatedProps(() => ({
    d: formatSvgPath(activeStroke.get()),
  }));

  // The active stroke is cleared only after `strokes` renders it, to avoid a flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isDrawing.get()) {
        activeStroke.set([]);
      }
    });
  }, [activeStroke, isDrawing, strokes]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({x, y}) => {
          isDrawing.set(true);
          activeStroke.set([[x, y]]);
        })
        .onUpdate(({x, y}) => activeStroke.set([...activeStroke.get(), [x, y]]))
        .onFinalize(() => {
          if (isDrawing.get()) {
            isDrawing.set(false);
            scheduleOnRN(onStrokeEnd, activeStroke.get());
          }
        }),
    [activeStroke, isDrawing, onStrokeEnd],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Drawing area"
        style={styles.canvas}
        onLayout={event => setLayout(event.nativeEvent.layout)}>
        <Svg width={layout.width} height={layout.height} style={styles.svg}>
          <PracticeGrid width={layout.width} height={layout.height} />
          <G
            fill="none"
            stroke={colors.text}
            strokeWidth={LINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round">
            {strokes.map((stroke, index) => (
              <FinishedStroke key={index} stroke={stroke} />
            ))}
            <AnimatedPath animatedProps={activePathProps} />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
};

const useStyles = makeStyles(colors => ({
  canvas: {
    ...beanCorners(),
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  svg: {position: 'absolute', pointerEvents: 'none'},
}));
