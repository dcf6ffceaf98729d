import {memo, useEffect, useRef} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {Divider} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {ResultRow} from './ResultRow.js';
import {SentenceCard} from './SentenceCard.js';

// Keyed by place, so that a keystroke updates the rows instead of building them again.
const placeOf = (_, index) => String(index);

export const ResultList = memo(({found, onOpen}) => {
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [found]);

  return (
    <FlatList
      ref={list}
      testID="results"
      data={found.results}
      keyExtractor={placeOf}
      renderItem={({item}) => <ResultRow word={item} onOpen={onOpen} />}
      ListHeaderComponent={
        found.sentence && <SentenceCard sentence={found.sentence} />
      }
      ItemSeparatorComponent={Divider}
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: {paddingHorizontal: size.gutter + 4, paddingVertical: size.gap},
});
