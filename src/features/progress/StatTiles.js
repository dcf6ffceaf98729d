import {StyleSheet} from 'react-native';
import {Row, Text, Tile} from '../../components/index.js';

export const StatTiles = ({children}) => (
  <Row wrap style={styles.tiles}>
    {children}
  </Row>
);

/** A figure on a colour. `note` is a second, smaller fact about it. */
export const StatTile = ({fill, value, title, note}) => (
  <Tile accessible fill={fill} testID={`stat ${title}`} style={styles.tile}>
    <Text variant="title" bold color="onFill" testID="stat-value">
      {value.toLocaleString('en-US')}
    </Text>
    <Text variant="caption" color="onFill" center>
      {title}
    </Text>
    {note && (
      <Text variant="caption" bold color="onFill" center>
        {note}
      </Text>
    )}
  </Tile>
);

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
});
