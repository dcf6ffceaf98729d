import {keepPreviousData} from '@tanstack/react-query';
import {memo, useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';
import {Text, Touchable} from '../../../components/index.js';
import {useAnnouncement} from '../../../components/useAnnouncement.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';
import {beanCorners, makeStyles, size} from '../../../theme/index.js';

// Keyed by index, so that each stroke updates the buttons instead of remounting them.
const CandidateList = memo(({characters, onSelect}) => {
  const styles = useStyles();
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({x: 0, animated: false});
  }, [characters]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="candidates"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}>
      {characters.map((character, index) => (
        <Touchable
          key={index}
          testID="candidate"
          style={[styles.candidate, index === 0 && styles.bestCandidate]}
          onPress={() => onSelect(character)}>
          <Text
            chinese
            lang="zh"
            accessibilityLanguage="zh"
            variant="title"
            color={index === 0 ? 'onFill' : 'text'}
            maxFontSizeMultiplier={1.3}>
            {character}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
});

/** Also queries while `strokes` is empty, which loads the templates before the first stroke. */
export const Candidates = ({strokes, onSelect}) => {
  const {data: characters = [], error} = useDictionaryQuery(
    'recognizeDrawing',
    [strokes],
    {placeholderData: keepPreviousData},
  );
  useAnnouncement(error?.message);
  if (error) {
    return (
      <Text center role="alert" variant="small" color="danger">
        {error.message}
      </Text>
    );
  }
  if (strokes.length === 0 || characters.length === 0) {
    return (
      <Text center variant="small" color="muted">
        Draw a character, in any stroke order
      </Text>
    );
  }
  return <CandidateList characters={characters} onSelect={onSelect} />;
};

const useStyles = makeStyles(colors => ({
  list: {alignItems: 'center', gap: 6, paddingHorizontal: size.gutter},
  candidate: {
    ...beanCorners(14),
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  bestCandidate: {backgroundColor: colors.sky},
}));
