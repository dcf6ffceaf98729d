import {keepPreviousData} from '@tanstack/react-query';
import {ScrollView, StyleSheet} from 'react-native';
import {Text, Tile, Touchable} from '../../../components/index.js';
import {useAnnouncement} from '../../../components/useAnnouncement.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';
import {beanCorners, size} from '../../../theme/index.js';

export const Candidates = ({strokes, onSelect}) => {
  const {data: characters = [], error} = useDictionaryQuery(
    'recognizeDrawing',
    [strokes],
    {
      placeholderData: keepPreviousData,
    },
  );
  useAnnouncement(error?.message);
  if (error) {
    return (
      <Text center role="alert" variant="small" color="danger">
        {error.message}
      </Text>
    );
  }
  return (
    <ScrollView
      // Remounting scrolls back to the best candidate.
      key={characters.join('')}
      testID="candidates"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}>
      {characters.map((character, index) => (
        <Touchable
          key={character}
          testID="candidate"
          onPress={() => onSelect(character)}>
          <Tile fill={index === 0 ? 'sky' : 'card'} style={styles.tile}>
            <Text
              chinese
              lang="zh"
              accessibilityLanguage="zh"
              variant="title"
              color={index === 0 ? 'onFill' : 'text'}
              maxFontSizeMultiplier={1.3}>
              {character}
            </Text>
          </Tile>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: {alignItems: 'center', gap: 6, paddingHorizontal: size.gutter},
  tile: {
    ...beanCorners(14),
    width: 48,
    height: 48,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
