import dayjs from 'dayjs';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Row, Text} from '../../components/index.js';
import {makeStyles, useColors} from '../../theme/index.js';

const HEIGHT = 110;
const DOT = 12;
const MOST_POINTS = 60;
const DAYS_IN_A_YEAR = 365;
const ROUND_TOPS = [1, 2, 3, 4, 5, 6, 8, 10];

const roundTopOf = most => {
  const unit = 10 ** Math.floor(Math.log10(Math.max(10, most)));
  return unit * ROUND_TOPS.find(top => top * unit >= most);
};

/** A line through the points in a box of 100 by 100, which the chart stretches. */
const lineOf = (points, field, top) => {
  const last = points.length - 1;
  const every = Math.ceil(points.length / MOST_POINTS);
  const corners = points.flatMap((point, index) =>
    index % every === 0 || index === last
      ? `${(index / last) * 100},${100 - (point[field] / top) * 100}`
      : [],
  );
  return `M${corners.join('L')}`;
};

const Series = ({line, color}) => {
  const colors = useColors();
  const area = `${line}V100H0Z`;
  return (
    <>
      <Path d={area} fill={colors.card} />
      <Path d={area} fill={colors[color]} fillOpacity={0.2} />
      <Path
        d={line}
        fill="none"
        stroke={colors[color]}
        strokeWidth={3}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </>
  );
};

const Labels = ({labels, style}) => (
  <View style={style}>
    {labels.map((label, index) => (
      <Text
        key={index}
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    ))}
  </View>
);

/** Known words over time, under all the words that were started. */
export const GrowthChart = ({points}) => {
  const styles = useStyles();
  const top = roundTopOf(
    points.reduce((most, point) => Math.max(most, point.started), 0),
  );
  const [first, last] = [points[0], points.at(-1)];
  const dateOf = ({date}) =>
    dayjs(date).format(points.length > DAYS_IN_A_YEAR ? 'MMM YYYY' : 'D MMM');
  const dotAt = ((last.known || last.started) / top) * HEIGHT - DOT / 2;
  return (
    <Row
      accessible
      role="img"
      aria-label={`Words known went from ${first.known} on ${dateOf(first)} to ${last.known} today`}
      style={styles.chart}>
      <Labels
        style={styles.counts}
        labels={[top, top / 2, 0].map(count => count.toLocaleString('en-US'))}
      />
      <View style={styles.right}>
        <View style={styles.plot}>
          <View style={styles.grid} />
          <Svg
            viewBox="0 -2 100 104"
            preserveAspectRatio="none"
            style={styles.lines}>
            <Series line={lineOf(points, 'started', top)} color="mint" />
            <Series line={lineOf(points, 'known', top)} color="sky" />
          </Svg>
          <View style={[styles.dot, {bottom: dotAt}]} />
        </View>
        <Labels
          style={styles.dates}
          labels={[
            dateOf(first),
            dateOf(points[Math.floor(points.length / 2)]),
            'Today',
          ]}
        />
      </View>
    </Row>
  );
};

const useStyles = makeStyles(colors => ({
  chart: {alignItems: 'flex-start'},
  counts: {
    height: HEIGHT + 16,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  right: {flex: 1, paddingTop: 8, paddingRight: DOT / 2},
  plot: {height: HEIGHT},
  grid: {
    height: HEIGHT / 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.inset,
  },
  // The view box has 2% more at each end, so that no stroke is cut off.
  lines: {
    position: 'absolute',
    top: -0.02 * HEIGHT,
    width: '100%',
    height: 1.04 * HEIGHT,
  },
  dot: {
    position: 'absolute',
    right: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: colors.sun,
  },
  dates: {flexDirection: 'row', justifyContent: 'space-between', marginTop: 8},
}));
