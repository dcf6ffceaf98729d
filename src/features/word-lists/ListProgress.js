import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/index.js';
import {TwoToneBar} from '../progress/index.js';

const FILLS = ['cyan', 'sun', 'coral', 'mint'];

export const fillOfLevel = level => FILLS[(level - 1) % FILLS.length];

const describe = list => {
  const count = stage => list[stage].length.toLocaleString('en-US');
  const known = `${count('known')} of ${count('all')} known`;
  return list.learning.length
    ? `${known} · ${count('learning')}\u00a0learning`
    : known;
};

/** How much of a level is known. With no `list` yet it holds the place. */
export const ListProgress = ({level, list}) => {
  const shareOf = stage =>
    list?.all.length ? list[stage].length / list.all.length : 0;
  return (
    <View style={styles.progress}>
      <TwoToneBar
        fill={fillOfLevel(level)}
        knownShare={shareOf('known')}
        startedShare={shareOf('known') + shareOf('learning')}
      />
      <Text variant="small" color="muted">
        {list ? describe(list) : 'Counting…'}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({progress: {gap: 6}});
