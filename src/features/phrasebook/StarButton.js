import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {IconButton} from '../../components/index.js';
import {useScript} from '../../store/settings.js';
import {addStar, removeStar, useIsStarred} from './starActions.js';

const LOOKS = {
  large: {on: {fill: 'sun'}, off: {fill: 'card'}},
  small: {on: {fill: null, color: 'tone2'}, off: {fill: null, color: 'muted'}},
};

/** Stars a word or phrase. The `small` one has no disc, for use beside a line of text. */
export const StarButton = ({word, small = false}) => {
  const isStarred = useIsStarred(word.id);
  const script = useScript();
  const scale = useSharedValue(1);
  const pop = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  const handleStar = () => {
    scale.set(
      withSequence(
        withTiming(1.2, {duration: 90}),
        withTiming(1, {duration: 140}),
      ),
    );
    addStar(word);
  };

  return (
    <Animated.View style={pop}>
      <IconButton
        icon={isStarred ? 'star' : 'star-outline'}
        label={`${isStarred ? 'Unstar' : 'Star'} ${word[script]}`}
        onPress={isStarred ? () => removeStar(word.id) : handleStar}
        {...LOOKS[small ? 'small' : 'large'][isStarred ? 'on' : 'off']}
      />
    </Animated.View>
  );
};
