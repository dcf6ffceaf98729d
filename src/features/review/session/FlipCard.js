import {useEffect, useState} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  beanCorners,
  makeStyles,
  radius,
  shadow,
  size,
} from '../../../theme/index.js';

const FLIP = {duration: 280};
const SWIPE_START = 12;
const SWIPE_DISTANCE = 40;
const DEGREES_PER_POINT = 0.4;
const MOST_DRAG_DEGREES = 70;

const Face = ({angle, offset, isShowing, onPress, testID, children}) => {
  const styles = useStyles();
  const turned = useAnimatedStyle(() => ({
    transform: [{perspective: 1400}, {rotateY: `${angle.get() + offset}deg`}],
  }));
  return (
    <Animated.View
      testID={testID}
      aria-hidden={!isShowing}
      inert={!isShowing}
      style={[styles.face, !isShowing && styles.away, turned]}>
      {/* A native ScrollView does not scroll while an ancestor is the touch responder. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.target}
          onPress={onPress}>
          {children}
        </Pressable>
      </ScrollView>
    </Animated.View>
  );
};

/**
 * Turns over at a tap, or follows a swipe either way. The back isn't drawn until
 * `isRevealed`, so nothing gives the answer away.
 */
export const FlipCard = ({front, back, isRevealed, onReveal}) => {
  const styles = useStyles();
  const [turnsByHand, setTurnsByHand] = useState(null);
  const halfTurns = turnsByHand ?? Number(isRevealed);
  const restingAngle = halfTurns * 180;
  const angle = useSharedValue(0);
  const wasSwiped = useSharedValue(false);

  useEffect(
    () => angle.set(withTiming(restingAngle, FLIP)),
    [angle, restingAngle],
  );

  const flip = direction => {
    setTurnsByHand(halfTurns + direction);
    onReveal();
  };
  // With a mouse, a swipe also ends in a click.
  const handlePress = () => wasSwiped.get() || flip(1);

  const swipe = Gesture.Pan()
    .withTestId('flip-swipe')
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-2 * SWIPE_START, 2 * SWIPE_START])
    .onBegin(() => wasSwiped.set(false))
    .onStart(() => wasSwiped.set(true))
    .onUpdate(({translationX}) => {
      const dragged = translationX * DEGREES_PER_POINT;
      angle.set(
        restingAngle + clamp(dragged, -MOST_DRAG_DEGREES, MOST_DRAG_DEGREES),
      );
    })
    .onEnd(({translationX}, wasReleased) => {
      if (wasReleased && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(flip, Math.sign(translationX));
      } else {
        angle.set(withTiming(restingAngle, FLIP));
      }
    });

  const showsFront = halfTurns % 2 === 0;
  const shared = {angle, onPress: handlePress};
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="flip-card" style={styles.card}>
        <Face {...shared} testID="card-front" offset={0} isShowing={showsFront}>
          {front}
        </Face>
        {isRevealed && (
          <Face
            {...shared}
            testID="card-back"
            offset={180}
            isShowing={!showsFront}>
            {back}
          </Face>
        )}
      </View>
    </GestureDetector>
  );
};

const useStyles = makeStyles(colors => ({
  card: {flex: 1, marginHorizontal: size.gutter, marginTop: 4},
  face: {
    ...beanCorners(radius.sheet),
    ...shadow,
    position: 'absolute',
    inset: 0,
    backfaceVisibility: 'hidden',
    backgroundColor: colors.card,
  },
  away: {pointerEvents: 'none'},
  scrollView: beanCorners(radius.sheet),
  scrollContent: {flexGrow: 1},
  target: {flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0},
}));
