import {StyleSheet} from 'react-native';
import {
  Heading,
  Row,
  ScrollBody,
  Text,
  Tile,
  Touchable,
} from '../../../components/index.js';

const SEARCHES_TO_TRY = [
  {query: 'ni hao', kind: 'Pinyin, tones or not', fill: 'cyan'},
  {query: '火锅', kind: 'Hanzi, either script', fill: 'sun'},
  {query: 'thank you', kind: 'English', fill: 'mint'},
  {query: 'yyds', kind: 'Internet slang', fill: 'coral'},
  {
    query: '我想学好中文',
    kind: 'A whole sentence, word by word',
    fill: 'inset',
  },
];

export const FirstVisit = ({onPick}) => (
  <ScrollBody style={styles.body}>
    <Heading title="Try a search" twin="试一试" />
    <Row wrap style={styles.tiles}>
      {SEARCHES_TO_TRY.map(({query, kind, fill}) => {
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
  </ScrollBody>
);

const styles = StyleSheet.create({
  body: {paddingTop: 28},
  tiles: {alignItems: 'stretch'},
  choice: {flexGrow: 1, flexBasis: '40%'},
  tile: {flexGrow: 1, minHeight: 92, justifyContent: 'center'},
});
