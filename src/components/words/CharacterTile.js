import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {size} from '../../theme/index.js';
import {Heading} from '../Heading.js';
import {Row} from '../Row.js';
import {Tile} from '../Surfaces.js';
import {Text} from '../Text.js';
import {Touchable} from '../Touchable.js';
import {Gloss} from './Gloss.js';
import {Pinyin} from './Pinyin.js';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

/** Shows `character` with its `name`, or else the pinyin and gloss of `word`. */
export const CharacterTile = ({character, word, name, caption, onPress}) => {
  const {fontScale} = useWindowDimensions();
  const cellStyle = [
    styles.cell,
    fontScale > MAX_TWO_COLUMN_FONT_SCALE && styles.fullWidthCell,
  ];
  const tile = (
    <Tile testID="character-tile" style={styles.tile}>
      <Text
        chinese
        lang="zh"
        accessibilityLanguage="zh"
        style={styles.character}>
        {character}
      </Text>
      <View style={styles.texts}>
        {name && <Text variant="small">{name}</Text>}
        {!name && word && (
          <>
            <Pinyin pinyin={word.pinyin} />
            <Gloss word={word} color="text" numberOfLines={2} />
          </>
        )}
        {caption && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
    </Tile>
  );
  return onPress ? (
    <Touchable style={cellStyle} onPress={onPress}>
      {tile}
    </Touchable>
  ) : (
    <View style={cellStyle}>{tile}</View>
  );
};

/** A titled grid of CharacterTile children. */
export const CharacterTiles = ({title, twin, children}) => (
  <View style={styles.section}>
    <Heading title={title} twin={twin} />
    <Row wrap style={styles.grid}>
      {children}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  section: {gap: size.gap},
  grid: {alignItems: 'stretch'},
  cell: {flexGrow: 1, flexBasis: '40%', minWidth: 150},
  fullWidthCell: {flexBasis: '100%'},
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    padding: 12,
  },
  character: {fontSize: 38, lineHeight: 51},
  texts: {flex: 1},
});
