import {StyleSheet, View} from 'react-native';
import {size} from '../../theme/index.js';
import {Row} from '../Row.js';
import {Touchable} from '../Touchable.js';
import {Gloss} from './Gloss.js';
import {Hanzi} from './Hanzi.js';
import {Pinyin} from './Pinyin.js';
import {useOpenEntry} from './useOpenEntry.js';

const LONG_PHRASE = 8;

/**
 * A word in a list, which opens its entry. Children go on the right, inside the
 * target, so put buttons beside the row instead.
 */
export const WordRow = ({word, onOpen, style, children, ...props}) => {
  const openEntry = useOpenEntry();
  const handlePress = () => {
    onOpen?.(word);
    openEntry(word.id, word);
  };
  return (
    <Touchable
      testID="word-row"
      style={[styles.row, style]}
      onPress={handlePress}
      {...props}>
      <View style={styles.texts}>
        <Row wrap style={styles.headword}>
          <Hanzi
            word={word}
            size={word.simplified.length > LONG_PHRASE ? 20 : 26}
          />
          <Pinyin pinyin={word.pinyin} />
        </Row>
        <Gloss word={word} numberOfLines={2} />
      </View>
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    paddingVertical: 11,
  },
  texts: {flex: 1},
  headword: {alignItems: 'baseline', rowGap: 0},
});
