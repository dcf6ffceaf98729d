import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {countOf} from '../../../core/countOf.js';
import {Row, StateView, Text} from '../../components/index.js';
import {size} from '../../theme/index.js';
import {StarRow} from './StarRow.js';

const keyOf = star => String(star.entryId);
const renderStar = ({item}) => <StarRow star={item} />;

// Otherwise a star that returns to the top, as after Undo, lands out of sight.
const FROM_THE_TOP = {disabled: true};

/** `stars` are those of `total` that match the `query`. */
export const StarList = ({stars, total, query}) => {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  if (stars.length === 0) {
    return (
      <StateView
        icon="search"
        title="No starred word matches"
        message="Try its hanzi, its pinyin or a word of its meaning."
      />
    );
  }
  return (
    <>
      <Row wrap style={styles.summary}>
        <Text bold role="status">
          {query ? `${stars.length.toLocaleString('en-US')} of ` : ''}
          {countOf(total, 'word')}
        </Text>
        <Text variant="caption" color="muted" aria-hidden>
          Swipe left to unstar
        </Text>
      </Row>
      <FlashList
        ref={list}
        data={stars}
        keyExtractor={keyOf}
        renderItem={renderStar}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: size.gutter,
    paddingTop: 24,
    paddingBottom: 4,
  },
});
