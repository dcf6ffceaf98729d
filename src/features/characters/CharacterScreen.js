import {ScrollView, StyleSheet, View} from 'react-native';
import {
  BackHeader,
  ErrorView,
  LoadingView,
  Screen,
  Sheet,
  Text,
  WordSection,
  useBottomInset,
} from '../../components/index.js';
import {useDictionaryQuery} from '../../services/dictionary.js';
import {size} from '../../theme/index.js';
import {CommonWords} from './CommonWords.js';
import {Components} from './Components.js';
import {StrokePlayer} from './StrokePlayer.js';

const StaticCharacter = ({character}) => (
  <View style={styles.staticCharacter}>
    <Text chinese center lang="zh" style={styles.glyph}>
      {character}
    </Text>
    <Text center variant="small" color="muted">
      The dictionary has no stroke order for this character.
    </Text>
  </View>
);

const CharacterDetails = ({character, strokes, components, readings}) => (
  <ScrollView testID="character" contentContainerStyle={styles.page}>
    {strokes.length > 0 ? (
      <StrokePlayer character={character} strokes={strokes} />
    ) : (
      <StaticCharacter character={character} />
    )}
    <Sheet
      style={[styles.sheet, {paddingBottom: size.gutter + useBottomInset()}]}>
      <Components components={components} />
      <WordSection title="Meanings" twin="字义" words={readings} />
      <CommonWords character={character} readings={readings} />
    </Sheet>
  </ScrollView>
);

export const CharacterScreen = ({route}) => {
  const {character} = route.params;
  const {data, error, isPending, refetch} = useDictionaryQuery('getCharacter', [
    character,
  ]);
  return (
    <Screen>
      <BackHeader title="Character" twin="汉字" />
      {data && <CharacterDetails character={character} {...data} />}
      {isPending && <LoadingView />}
      {error && (
        <ErrorView
          title="Couldn't open this character"
          error={error}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  staticCharacter: {padding: size.gutter, paddingTop: 0},
  glyph: {fontSize: 120, lineHeight: 160},
  sheet: {
    flexBasis: 'auto',
    flexShrink: 0,
    gap: 22,
    padding: size.gutter,
    paddingTop: 26,
  },
});
