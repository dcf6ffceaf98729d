import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  formatInterval,
  GRADES,
  previewGrades,
} from '../../../../core/scheduler/index.js';
import {Text, Tile, Touchable} from '../../../components/index.js';
import {now} from '../../../config/outside.js';
import {TapGuard} from './TapGuard.js';

export const GRADE_HEIGHT = 66;
const MIN_BUTTON_WIDTH = 56;

const LOOKS = {
  again: {title: 'Again', fill: 'coral'},
  hard: {title: 'Hard', fill: 'sun'},
  good: {title: 'Good', fill: 'mint'},
  easy: {title: 'Easy', fill: 'cyan'},
};

const GradeButton = ({grade, intervalDays, isUnchanged, onPress}) => {
  const {title, fill} = LOOKS[grade];
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const formatOutcome = spoken =>
    isUnchanged ? 'no change' : formatInterval(intervalDays, {spoken});
  return (
    <Touchable
      label={`${title}, ${formatOutcome(true)}`}
      style={[styles.button, {flexBasis}]}
      onPress={onPress}>
      <Tile fill={fill} style={styles.tile}>
        <Text bold color="onFill">
          {title}
        </Text>
        <Text variant="caption" color="onFill">
          {formatOutcome(false)}
        </Text>
      </Tile>
    </Touchable>
  );
};

/** The four grades, each with the interval that it gives. */
export const GradeButtons = ({card, onGrade}) => {
  const outcomes = previewGrades(card, now());
  return (
    <TapGuard style={styles.buttons}>
      {GRADES.map(grade => (
        <GradeButton
          key={grade}
          grade={grade}
          intervalDays={outcomes[grade].intervalDays}
          isUnchanged={outcomes[grade] === card}
          onPress={() => onGrade(grade)}
        />
      ))}
    </TapGuard>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
  tile: {
    minHeight: GRADE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 1,
  },
});
