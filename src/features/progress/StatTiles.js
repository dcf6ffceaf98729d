import {StyleSheet, useWindowDimensions} from 'react-native';
import {Row, Text, Tile} from '../../components/index.js';

const MIN_TILE_WIDTH = 72;

export const StatTiles = ({children}) => (
  <Row wrap style={styles.tiles}>
    {children}
  </Row>
);

/** A `value` with its `title` and an optional `note`. Tiles wrap at large font scales. */
export const StatTile = ({fill, value, title, note}) => {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Tile
      accessible
      fill={fill}
      testID={`stat ${title}`}
      style={[styles.tile, {flexBasis}]}>
      <Text variant="title" bold color="onFill" testID="stat-value">
        {value.toLocaleString('en-US')}
      </Text>
      <Text variant="caption" color="onFill" center>
        {title}
      </Text>
      {note && (
        <Text variant="caption" color="onFill" center>
          {note}
        </Text>
      )}
    </Tile>
  );
};

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 2},
});
