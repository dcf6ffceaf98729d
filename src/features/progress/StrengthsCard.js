import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../components/index.js';
import {size} from '../../theme/index.js';
import {CardTitle} from './CardTitle.js';
import {formatPercent} from './formats.js';
import {MODE_NAMES} from './modeNames.js';
import {useProgress} from './queries.js';

const Strength = ({mode, rate, onPress}) => {
  const {title, icon, fill} = MODE_NAMES[mode];
  const result = rate === null ? 'Try it' : formatPercent(rate);
  return (
    <Touchable
      label={`${title}: ${result}`}
      accessibilityHint="Starts a practice"
      style={styles.strength}
      onPress={onPress}>
      <IconTile icon={icon} fill={fill} />
      <View style={styles.measure}>
        <Row style={styles.figures}>
          <Text>{title}</Text>
          <Text variant="small" color="muted">
            {result}
          </Text>
        </Row>
        <ProgressBar share={rate ?? 0} label={title} height={8} fill={fill} />
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
};

export const StrengthsCard = () => {
  const navigation = useNavigation();
  const {data: strengths} = useProgress('strengths');
  if (!strengths) {
    return null;
  }
  const practise = mode => navigation.navigate('ReviewSession', {mode});
  const weakest = strengths.find(({isWeakest}) => isWeakest)?.mode;
  return (
    <Card>
      <CardTitle title="Strengths and gaps" twin="强弱" />
      {strengths.map(({mode, rate}) => (
        <Strength
          key={mode}
          mode={mode}
          rate={rate}
          onPress={() => practise(mode)}
        />
      ))}
      <Text variant="small" color="muted">
        {weakest
          ? `${MODE_NAMES[weakest].title} is your gap, so your cards ask for it more often.`
          : 'As words settle, their cards also ask from English and from sound.'}
      </Text>
      {weakest && (
        <Button
          kind="secondary"
          title={`Practise ${weakest}`}
          onPress={() => practise(weakest)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  strength: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  measure: {flex: 1, gap: 4},
  figures: {justifyContent: 'space-between'},
});
