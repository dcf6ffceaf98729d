import {StyleSheet, View} from 'react-native';
import {DAILY_GOAL} from '../../../core/validation/onboarding.js';
import {ChoiceTile} from '../../components/ChoiceTile.js';
import {IconButton, Notice, Row, Text} from '../../components/index.js';

const PACES = [
  {words: 5, title: 'Gentle'},
  {words: 10, title: 'Steady'},
  {words: 20, title: 'Keen'},
  {words: 40, title: 'Intense'},
];

export const GoalChoice = ({goal, onChange}) => (
  <>
    <Row gap={24} style={styles.stepper}>
      <IconButton
        icon="remove"
        label="Fewer words"
        fill="inset"
        disabled={goal <= DAILY_GOAL.least}
        onPress={() => onChange(goal - 1)}
      />
      <View accessible role="status" aria-live="polite" style={styles.figure}>
        <Text variant="display" bold center>
          {goal}
        </Text>
        <Text variant="small" color="muted" center>
          new words a day
        </Text>
      </View>
      <IconButton
        icon="add"
        label="More words"
        fill="inset"
        disabled={goal >= DAILY_GOAL.most}
        onPress={() => onChange(goal + 1)}
      />
    </Row>
    <Row wrap gap={8} role="radiogroup" aria-label="Pace">
      {PACES.map(({words, title}) => (
        <ChoiceTile
          key={words}
          checked={words === goal}
          style={styles.pace}
          onPress={() => onChange(words)}>
          <Text variant="heading" bold>
            {words}
          </Text>
          <Text variant="caption" color="muted">
            {title}
          </Text>
        </ChoiceTile>
      ))}
    </Row>
    <Notice
      icon="leaf-outline"
      message={`Up to ${(goal * 30).toLocaleString('en')} new words a month`}
    />
  </>
);

const styles = StyleSheet.create({
  stepper: {justifyContent: 'center', paddingVertical: 10},
  figure: {flexShrink: 1},
  pace: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: 2,
  },
});
