import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {ListRow} from '../../components/index.js';
import {RowsCard} from '../../components/RowsCard.js';
import {CardTitle} from './CardTitle.js';
import {useProgress} from './queries.js';
import {SessionRow} from './SessionRow.js';

const SESSIONS_SHOWN = 3;

export const SessionsCard = ({today}) => {
  const navigation = useNavigation();
  const {data: sessions = []} = useProgress('sessions', SESSIONS_SHOWN + 1);
  if (!sessions.length) {
    return null;
  }
  return (
    <RowsCard>
      <CardTitle title="Past sessions" twin="记录" style={styles.title} />
      {sessions.slice(0, SESSIONS_SHOWN).map((session, index) => (
        <SessionRow key={index} session={session} today={today} />
      ))}
      {sessions.length > SESSIONS_SHOWN && (
        <ListRow
          title="All sessions"
          onPress={() => navigation.navigate('Sessions')}
        />
      )}
    </RowsCard>
  );
};

const styles = StyleSheet.create({title: {paddingVertical: 12}});
