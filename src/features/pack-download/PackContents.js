import {StyleSheet, useWindowDimensions} from 'react-native';
import {Row, Text, Tile} from '../../components/index.js';

const CONTENTS = [
  {hanzi: '词', title: 'Words', fill: 'cyan'},
  {hanzi: '音', title: 'Audio', fill: 'sun'},
  {hanzi: '句', title: 'Examples', fill: 'coral'},
  {hanzi: '笔', title: 'Strokes', fill: 'mint'},
];

// On a shorter screen the tiles would push the progress out of sight.
const LEAST_HEIGHT = 660;

export const PackContents = () => {
  const {height, fontScale} = useWindowDimensions();
  if (height / fontScale < LEAST_HEIGHT) {
    return null;
  }
  return (
    <Row style={styles.row}>
      {CONTENTS.map(({hanzi, title, fill}) => (
        <Tile key={title} fill={fill} style={styles.tile}>
          <Text color="onFill" style={styles.hanzi} aria-hidden>
            {hanzi}
          </Text>
          <Text variant="caption" color="onFill" numberOfLines={1}>
            {title}
          </Text>
        </Tile>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {marginTop: 12},
  tile: {flex: 1, alignItems: 'center', paddingHorizontal: 0},
  hanzi: {fontSize: 28, lineHeight: 38},
});
