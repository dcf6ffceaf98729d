import dayjs from 'dayjs';
import {View} from 'react-native';
import {Row, Text} from '../../components/index.js';
import {beanCorners, makeStyles} from '../../theme/index.js';

const DAY_SIZE = 32;

const Day = ({date, isToday, isStudied}) => {
  const styles = useStyles();
  const day = dayjs(date);
  return (
    <View
      accessible
      role="img"
      aria-label={`${day.format('D MMMM')}: ${isStudied ? 'studied' : 'no reviews'}`}
      style={[
        styles.day,
        isStudied && styles.studied,
        isToday && styles.today,
      ]}>
      <Text
        variant="small"
        bold={isToday}
        color={isStudied ? 'onFill' : 'muted'}
        maxFontSizeMultiplier={1.3}>
        {day.date()}
      </Text>
    </View>
  );
};

export const WeekdayNames = () => {
  const styles = useStyles();
  return (
    <Row gap={0} aria-hidden>
      {[...'MTWTFSS'].map((letter, index) => (
        <Text
          key={index}
          variant="caption"
          color="muted"
          center
          style={styles.cell}>
          {letter}
        </Text>
      ))}
    </Row>
  );
};

/** Seven dates, or nulls for blanks, with a bean on each day that was studied. */
export const WeekRow = ({week, standing: {dates, today}}) => {
  const styles = useStyles();
  return (
    <Row gap={0}>
      {week.map((date, index) => (
        <View key={index} style={styles.cell}>
          {date && (
            <Day
              date={date}
              isToday={date === today}
              isStudied={dates.includes(date)}
            />
          )}
        </View>
      ))}
    </Row>
  );
};

const useStyles = makeStyles(colors => ({
  cell: {flex: 1, alignItems: 'center'},
  day: {
    ...beanCorners(DAY_SIZE / 2),
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  studied: {backgroundColor: colors.sun},
  today: {borderWidth: 2, borderColor: colors.text},
}));
