import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  BackHeader,
  Button,
  Divider,
  Footer,
  hskTitle,
  LoadingView,
  Screen,
  Sheet,
  StateView,
  Tag,
  TextTabs,
  WordRow,
} from '../../components/index.js';
import {changeSettings, useSettings} from '../../store/settings.js';
import {showToast} from '../../store/toast.js';
import {size} from '../../theme/index.js';
import {ListError} from './ListError.js';
import {ListProgress} from './ListProgress.js';
import {useWordList} from './useWordList.js';

const FILTERS = {
  all: {title: 'All', none: 'This dictionary has no words at this level.'},
  new: {title: 'New', none: 'You have started every word of this list.'},
  learning: {
    title: 'Learning',
    fill: 'sun',
    none: 'Study this list to start on its words.',
  },
  known: {
    title: 'Known',
    fill: 'mint',
    none: 'Keep reviewing, and words will settle here.',
  },
};
const TABS = Object.entries(FILTERS).map(([value, {title}]) => ({
  value,
  title,
}));

const renderRow = ({item: {word, stage}}) => (
  <WordRow word={word}>
    {stage !== 'new' && (
      <Tag title={FILTERS[stage].title} fill={FILTERS[stage].fill} />
    )}
  </WordRow>
);

const SourceButton = ({level}) => {
  const isSource = useSettings(state => state.studyHskLevel === level);
  const handlePress = () => {
    changeSettings({studyHskLevel: isSource ? null : level});
    showToast(
      `After your stars, new cards come from ${isSource ? 'common words' : hskTitle(level)}`,
    );
  };
  return (
    <Button
      kind={isSource ? 'secondary' : 'primary'}
      title={isSource ? 'Stop studying this list' : 'Study this list'}
      onPress={handlePress}
    />
  );
};

const Words = ({list, level}) => {
  const [filter, setFilter] = useState('all');
  return (
    <>
      <TextTabs
        options={TABS}
        value={filter}
        onChange={setFilter}
        style={styles.tabs}
      />
      <FlashList
        key={filter}
        data={list[filter]}
        keyExtractor={({word}) => String(word.id)}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <StateView
            icon="library-outline"
            title="No words here"
            message={FILTERS[filter].none}
          />
        }
        contentContainerStyle={styles.words}
      />
      <Footer>
        <SourceButton level={level} />
      </Footer>
    </>
  );
};

export const WordListScreen = ({route}) => {
  const {level} = route.params;
  const {list, error, refetch} = useWordList(level);
  return (
    <Screen>
      <BackHeader title={hskTitle(level)} twin="词表" />
      {!error && (
        <View style={styles.progress}>
          <ListProgress level={level} list={list} />
        </View>
      )}
      <Sheet>
        {error && <ListError error={error} onRetry={refetch} />}
        {!error &&
          (list ? <Words list={list} level={level} /> : <LoadingView />)}
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: {paddingHorizontal: size.gutter, paddingBottom: 14},
  tabs: {paddingHorizontal: size.gutter, paddingTop: 14, columnGap: 20},
  words: {paddingHorizontal: size.gutter},
});
