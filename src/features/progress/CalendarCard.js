import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {countOf} from '../../../core/countOf.js';
import {longestStreakOf, weeksOfMonth} from '../../../core/progress/index.js';
import {Card, IconButton, Row, Text} from '../../components/index.js';
import {CardTitle} from './CardTitle.js';
import {WeekdayNames, WeekRow} from './WeekRow.js';

export const CalendarCard = ({standing}) => {
  const {dates, today} = standing;
  const [monthsBack, setMonthsBack] = useState(0);
  const shown = dayjs(today).subtract(monthsBack, 'month');
  const month = shown.format('YYYY-MM');
  return (
    <Card style={styles.card}>
      <CardTitle
        title="Streak"
        twin="打卡"
        note={`Longest: ${countOf(longestStreakOf(dates), 'day')}`}
      />
      <Row gap={0}>
        <IconButton
          icon="chevron-back"
          label="Earlier month"
          disabled={month <= dates[0].slice(0, 7)}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text center aria-live="polite" style={styles.month}>
          {shown.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Later month"
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <WeekdayNames />
      {weeksOfMonth(month).map((week, index) => (
        <WeekRow key={index} week={week} standing={standing} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 6}, month: {flex: 1}});
