import {StyleSheet} from 'react-native';
import {countOf} from '../../../../core/countOf.js';
import {countCharacters} from '../../../../core/validation/text.js';
import {MAX_MESSAGE_LENGTH} from '../../../../core/validation/tutor.js';
import {Row, Text} from '../../../components/index.js';
import {useRemainingMessageCount} from '../state/availability.js';

const LOW_MESSAGE_COUNT = 20;

const LengthCounter = ({length}) => {
  const ratio = `${length.toLocaleString('en')} / ${MAX_MESSAGE_LENGTH.toLocaleString('en')}`;
  return length > MAX_MESSAGE_LENGTH ? (
    <Text role="alert" variant="caption" color="danger" style={styles.length}>
      Too long: {ratio}
    </Text>
  ) : (
    <Text variant="caption" color="muted" style={styles.length}>
      {ratio}
    </Text>
  );
};

export const Counters = ({draft}) => {
  const remainingCount = useRemainingMessageCount();
  const length = countCharacters(draft);
  return (
    <Row wrap style={styles.counters}>
      {remainingCount > 0 && remainingCount <= LOW_MESSAGE_COUNT && (
        <Text variant="caption" color="muted">
          {countOf(remainingCount, 'message')} left today
        </Text>
      )}
      {length > 0 && <LengthCounter length={length} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  counters: {minHeight: 16, paddingHorizontal: 4, rowGap: 0},
  length: {marginLeft: 'auto'},
});
