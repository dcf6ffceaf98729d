import {StyleSheet, View} from 'react-native';
import {
  Heading,
  Row,
  Text,
  Tile,
  Touchable,
} from '../../../components/index.js';
import {useScript} from '../../../store/settings.js';
import {size} from '../../../theme/index.js';

const SAMPLE_WORD = {simplified: '火锅', traditional: '火鍋'};
const SAMPLE_SENTENCE = {
  simplified: '我想学好中文',
  traditional: '我想學好中文',
};

const listSamples = script => [
  {query: 'ni hao', kind: 'Pinyin, tones or not', fill: 'cyan'},
  {query: SAMPLE_WORD[script], kind: 'Hanzi, either script', fill: 'sun'},
  {query: 'thank you', kind: 'English', fill: 'mint'},
  {query: 'yyds', kind: 'Internet slang', fill: 'coral'},
  {
    query: SAMPLE_SENTENCE[script],
    kind: 'A whole sentence, word by word',
    fill: 'inset',
  },
];

export const SampleSearches = ({onPick}) => {
  const samples = listSamples(useScript());
  return (
    <View style={styles.section}>
      <Heading title="Try a search" twin="试一试" />
      <Row wrap style={styles.tiles}>
        {samples.map(({query, kind, fill}) => {
          const ink = fill === 'inset' ? 'text' : 'onFill';
          return (
            <Touchable
              key={query}
              style={styles.choice}
              onPress={() => onPick(query)}>
              <Tile fill={fill} style={styles.tile}>
                <Text variant="heading" bold color={ink}>
                  {query}
                </Text>
                <Text variant="small" color={ink}>
                  {kind}
                </Text>
              </Tile>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: size.gap, paddingTop: 8},
  tiles: {alignItems: 'stretch'},
  choice: {flexGrow: 1, flexBasis: '40%'},
  tile: {flexGrow: 1, minHeight: 92, justifyContent: 'center'},
});
