import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../core/countOf.js';
import {Row, Tag, Text} from '../../components/index.js';
import {formatTime} from '../../services/formatTime.js';
import {formatDay, formatDuration, formatPercent} from './formats.js';

export const SessionRow = ({session, today}) => (
  <Row accessible testID="past-session" style={styles.row}>
    <View style={styles.texts}>
      <Text>
        {formatDay(session.date, today)}, {formatTime(session.startedAt)}
      </Text>
      <Text variant="small" color="muted">
        {[
          countOf(session.cardCount, 'card'),
          `${formatPercent(session.correctRate)} right`,
          formatDuration(session.elapsedMs),
        ].join(' · ')}
      </Text>
    </View>
    {session.knownChange > 0 && (
      <Tag fill="mint" title={`+${session.knownChange} known`} />
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: {paddingVertical: 10},
  texts: {flex: 1},
});
