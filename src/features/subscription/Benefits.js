import {StyleSheet, View} from 'react-native';
import {IconTile, Row, Text} from '../../components/index.js';
import {size} from '../../theme/index.js';

const BENEFITS = [
  {
    feature: 'entry',
    icon: 'search',
    fill: 'cyan',
    title: 'Every entry, with audio, offline',
  },
  {
    feature: 'review',
    icon: 'albums',
    fill: 'sun',
    title: 'Flashcards that adapt to you',
  },
  {
    feature: 'tutor',
    icon: 'chatbubble-ellipses',
    fill: 'coral',
    title: 'A patient tutor',
  },
  {
    feature: 'camera',
    icon: 'camera',
    fill: 'mint',
    title: 'Menus, signs and handwriting',
  },
];

export const Benefits = ({highlighted}) => (
  <View style={styles.benefits}>
    {BENEFITS.map(({feature, icon, fill, title}) => (
      <Row key={feature} gap={12}>
        <IconTile icon={icon} fill={fill} />
        <Text bold={feature === highlighted} style={styles.title}>
          {title}
        </Text>
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({
  benefits: {gap: size.gap},
  title: {flex: 1},
});
