import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  daysBetween,
  growthOf,
  KNOWN_INTERVAL_DAYS,
} from '../../../core/progress/index.js';
import {
  Button,
  Card,
  Chip,
  Row,
  StateView,
  Text,
  Tile,
} from '../../components/index.js';
import {CardTitle} from './CardTitle.js';
import {GrowthChart} from './GrowthChart.js';

const SPANS = [
  {title: '3 months', spanDays: 90},
  {title: 'All time', spanDays: Infinity},
  {title: '1 month', spanDays: 30},
];

const Key = ({fill, count, title}) => (
  <Row gap={6}>
    <Tile fill={fill} style={styles.swatch} />
    <Text variant="small" color="muted">
      {count.toLocaleString('en-US')} {title}
    </Text>
  </Row>
);

const NoGrowthYet = () => {
  const navigation = useNavigation();
  return (
    <Card style={styles.empty}>
      <StateView
        icon="leaf"
        fill="mint"
        title="Plant your first words"
        message="Your chart and your streak start with one card.">
        <Button
          title="Go to Review"
          onPress={() => navigation.navigate('Review')}
        />
      </StateView>
    </Card>
  );
};

export const GrowthCard = ({standing}) => {
  const {dates, today, knownCount, learningCount} = standing;
  const [spanIndex, setSpanIndex] = useState(0);
  if (!dates.length && !knownCount && !learningCount) {
    return <NoGrowthYet />;
  }
  const {title, spanDays} = SPANS[spanIndex];
  return (
    <Card>
      <CardTitle title="Words known">
        {daysBetween(dates[0], today) > SPANS.at(-1).spanDays && (
          <Chip
            title={title}
            label={`${title}. Change the period`}
            onPress={() => setSpanIndex((spanIndex + 1) % SPANS.length)}
          />
        )}
      </CardTitle>
      <GrowthChart points={growthOf({...standing, spanDays})} />
      <Row wrap style={styles.keys}>
        <Key fill="sky" count={knownCount} title="known" />
        <Key fill="mint" count={learningCount} title="being learned" />
      </Row>
      {knownCount === 0 && (
        <Text variant="small" color="muted">
          A word is known once it can wait {KNOWN_INTERVAL_DAYS} days between
          reviews. Yours are on their way.
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  empty: {padding: 0},
  keys: {columnGap: 16, rowGap: 0},
  swatch: {padding: 6, borderRadius: 6, borderBottomLeftRadius: 1},
});
