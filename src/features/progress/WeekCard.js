import {StyleSheet, View} from 'react-native';
import {weekOf} from '../../../core/progress/index.js';
import {Card} from '../../components/index.js';
import {CardTitle} from './CardTitle.js';
import {WeekdayNames, WeekRow} from './WeekRow.js';

const noteOf = ({streak, dates, today}) => {
  if (dates.includes(today)) {
    return 'Today counts';
  }
  return streak ? 'One card keeps it' : 'One card starts it';
};

/** The streak, over this week's days. */
export const WeekCard = ({standing}) => (
  <Card>
    <CardTitle
      title={standing.streak ? `${standing.streak}-day streak` : 'Your streak'}
      note={noteOf(standing)}
    />
    <View style={styles.week}>
      <WeekdayNames />
      <WeekRow week={weekOf(standing.today)} standing={standing} />
    </View>
  </Card>
);

const styles = StyleSheet.create({week: {gap: 4}});
