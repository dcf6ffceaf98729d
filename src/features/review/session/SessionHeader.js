import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {IconButton, ProgressBar, Row, Text} from '../../../components/index.js';
import {size} from '../../../theme/index.js';

export const SessionHeader = ({session, moves}) => {
  const navigation = useNavigation();
  const {queue, answers, finished, total, lastMove} = session;
  const owesSummary = queue.length > 0 && answers.length > 0;
  return (
    <Row style={styles.header}>
      <IconButton
        icon="close"
        label={owesSummary ? 'End session' : 'Close'}
        onPress={owesSummary ? moves.end : () => navigation.goBack()}
      />
      <ProgressBar
        share={finished / total}
        label="Cards finished"
        height={10}
        track="card"
        style={styles.bar}
      />
      <Text variant="small" color="muted" testID="session-count">
        {finished} / {total}
      </Text>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!lastMove}
        onPress={moves.undo}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: size.gutter, paddingVertical: 12},
  bar: {flex: 1},
});
