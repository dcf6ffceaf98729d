import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  hskTitle,
  Icon,
  Row,
  Tag,
  Text,
  Tile,
  Touchable,
} from '../../components/index.js';
import {useSettings} from '../../store/settings.js';
import {fillOfLevel, ListProgress} from './ListProgress.js';
import {useWordList} from './useWordList.js';

const NUMERALS = '一二三四五六高';

export const LevelRow = ({level}) => {
  const navigation = useNavigation();
  const {list, error} = useWordList(level);
  const isSource = useSettings(state => state.studyHskLevel === level);
  return (
    <Touchable onPress={() => navigation.navigate('WordList', {level})}>
      <Card style={styles.card}>
        <Tile aria-hidden fill={fillOfLevel(level)} style={styles.numeral}>
          <Text chinese variant="title" color="onFill" allowFontScaling={false}>
            {NUMERALS[level - 1]}
          </Text>
        </Tile>
        <View style={styles.texts}>
          <Row wrap>
            <Text variant="subheading" bold>
              {hskTitle(level)}
            </Text>
            {isSource && <Tag fill="sky" title="Studying" />}
          </Row>
          {!error && <ListProgress level={level} list={list} />}
        </View>
        <Icon name="chevron-forward" size={18} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14},
  numeral: {paddingVertical: 10},
  texts: {flex: 1, gap: 4},
});
