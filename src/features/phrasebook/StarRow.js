import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {Icon, Text, useOpenEntry, WordRow} from '../../components/index.js';
import {makeStyles, size} from '../../theme/index.js';
import {removeStar} from './starActions.js';
import {StarButton} from './StarButton.js';
import {useSwipeAway} from './useSwipeAway.js';

const UNKNOWN = 'Unknown word';

const handleAway = star => removeStar(star.entryId);

export const StarRow = ({star}) => {
  const styles = useStyles();
  const openEntry = useOpenEntry();
  const swipe = useSwipeAway(star, handleAway);
  const {entryId: id, word} = star;

  // A browser ends a drag of the mouse with a click.
  const handleOpen = () => swipe.isAtRest() && openEntry(id, word);

  return (
    <View testID="star-row">
      <Animated.View aria-hidden style={[styles.underlay, swipe.underlayStyle]}>
        <Icon name="star-outline" color="onFill" />
        <Text bold color="onFill">
          Unstar
        </Text>
      </Animated.View>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, swipe.rowStyle]}>
          {word ? (
            <WordRow word={word} style={styles.word} onPress={handleOpen} />
          ) : (
            <View style={styles.word}>
              <Text>{UNKNOWN}</Text>
              <Text variant="small" color="muted">
                It will show here once the dictionary has it.
              </Text>
            </View>
          )}
          <StarButton
            small
            word={word ?? {id, simplified: UNKNOWN, traditional: UNKNOWN}}
          />
        </Animated.View>
      </GestureDetector>
      <View style={styles.divider} />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  underlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingRight: size.gutter,
    backgroundColor: colors.coral,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: size.gutter,
    paddingRight: size.gap,
    backgroundColor: colors.card,
  },
  word: {flex: 1, paddingVertical: 11},
  divider: {
    height: 1,
    marginHorizontal: size.gutter,
    backgroundColor: colors.inset,
  },
}));
