import {StyleSheet} from 'react-native';
import {
  BackHeader,
  hskTitle,
  Screen,
  ScrollBody,
  StateView,
  Text,
} from '../../components/index.js';
import {useSettings} from '../../store/settings.js';
import {LevelRow} from './LevelRow.js';
import {ListError} from './ListError.js';
import {useWordList} from './useWordList.js';

const LEVELS = [1, 2, 3, 4, 5, 6, 7];

const Levels = () => {
  const source = useSettings(state => state.studyHskLevel);
  const {list: firstList, error, refetch} = useWordList(LEVELS[0]);
  if (error) {
    return <ListError error={error} onRetry={refetch} />;
  }
  if (firstList?.all.length === 0) {
    return (
      <StateView
        icon="library-outline"
        title="This dictionary has no HSK lists"
        message="New cards come from your stars, then from common words near your level."
      />
    );
  }
  return (
    <>
      <Text color="muted" style={styles.source}>
        {source
          ? `New cards come from your stars, then from ${hskTitle(source)}.`
          : 'New cards come from your stars, then from common words near your level. Open a list to study it instead.'}
      </Text>
      {LEVELS.map(level => (
        <LevelRow key={level} level={level} />
      ))}
    </>
  );
};

export const WordListsScreen = () => (
  <Screen>
    <BackHeader title="Word lists" twin="词表" />
    <ScrollBody style={styles.body}>
      <Levels />
    </ScrollBody>
  </Screen>
);

const styles = StyleSheet.create({
  body: {paddingTop: 0},
  source: {marginBottom: 4},
});
