import {StyleSheet, View} from 'react-native';
import {ChoiceTile} from '../../components/ChoiceTile.js';
import {Heading, Icon, Text, Tile} from '../../components/index.js';
import {size} from '../../theme/index.js';

// A bean, a seedling and a tree.
const LEVELS = [
  {
    value: 'beginner',
    title: 'Beginner',
    twin: '初级',
    mark: '豆',
    fill: 'sun',
    detail: 'Starting out, or a few hundred words',
  },
  {
    value: 'intermediate',
    title: 'Intermediate',
    twin: '中级',
    mark: '苗',
    fill: 'mint',
    detail: 'Everyday talk and simple texts',
  },
  {
    value: 'advanced',
    title: 'Advanced',
    twin: '高级',
    mark: '树',
    fill: 'cyan',
    detail: 'News, novels and films',
  },
];

export const LevelChoice = ({level, onChange}) => (
  <View role="radiogroup" aria-label="Level" style={styles.levels}>
    {LEVELS.map(({value, title, twin, mark, fill, detail}) => (
      <ChoiceTile
        key={value}
        checked={value === level}
        style={styles.level}
        onPress={() => onChange(value)}>
        <Tile aria-hidden fill={fill} style={styles.mark}>
          <Text chinese variant="title" color="onFill" allowFontScaling={false}>
            {mark}
          </Text>
        </Tile>
        <View style={styles.texts}>
          <Heading title={title} twin={twin} />
          <Text variant="small" color="muted">
            {detail}
          </Text>
        </View>
        <Icon
          name={value === level ? 'checkmark-circle' : 'ellipse-outline'}
          color={value === level ? 'link' : 'outline'}
        />
      </ChoiceTile>
    ))}
  </View>
);

const styles = StyleSheet.create({
  levels: {gap: size.gap},
  level: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 92},
  mark: {
    width: 56,
    height: 56,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1},
});
