import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  Gloss,
  Hanzi,
  Pinyin,
  Row,
  Text,
  Tile,
  Touchable,
} from '../../../components/index.js';
import {useScript} from '../../../store/settings.js';
import {size} from '../../../theme/index.js';
import {Section} from './Section.js';

const CharacterTile = ({word}) => {
  const navigation = useNavigation();
  const character = word[useScript()];
  return (
    <Touchable
      testID="character-tile"
      style={styles.character}
      onPress={() => navigation.push('Character', {character})}>
      <Tile style={styles.tile}>
        <Hanzi word={word} size={38} />
        <View style={styles.texts}>
          <Pinyin pinyin={word.pinyin} />
          <Gloss word={word} color="text" numberOfLines={2} />
          {word.strokeCount ? (
            <Text variant="caption" color="muted">
              {word.strokeCount} {word.strokeCount === 1 ? 'stroke' : 'strokes'}
            </Text>
          ) : null}
        </View>
      </Tile>
    </Touchable>
  );
};

export const Characters = ({characters}) =>
  characters.length > 0 && (
    <Section title="Characters" twin="汉字">
      <Row wrap style={styles.tiles}>
        {characters.map((word, index) => (
          <CharacterTile key={index} word={word} />
        ))}
      </Row>
    </Section>
  );

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  character: {flexGrow: 1, flexBasis: '40%', minWidth: 150},
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    padding: 12,
  },
  texts: {flex: 1},
});
