import {StyleSheet, View} from 'react-native';
import {
  Button,
  Heading,
  Icon,
  Row,
  ScrollBody,
  Text,
  Touchable,
} from '../../../components/index.js';
import {SampleSearches} from './SampleSearches.js';
import {clearSearchHistory, useSearchHistory} from './searchHistory.js';

const MAX_SEARCH_COUNT_WITH_SAMPLES = 4;

const History = ({searches, onPick}) => (
  <View>
    <Row>
      <Heading title="Recent" twin="最近" style={styles.wide} />
      <Button
        kind="link"
        title="Clear"
        label="Clear recent searches"
        style={styles.clear}
        onPress={clearSearchHistory}
      />
    </Row>
    {searches.map(({query}) => (
      <Touchable
        key={query}
        testID="recent-search"
        style={styles.search}
        onPress={() => onPick(query)}>
        <Icon name="time-outline" size={20} color="muted" />
        <Text variant="subheading" numberOfLines={1} style={styles.wide}>
          {query}
        </Text>
      </Touchable>
    ))}
  </View>
);

export const RecentSearches = ({onPick}) => {
  const searches = useSearchHistory(state => state.searches);
  return (
    <ScrollBody>
      {searches.length > 0 && <History searches={searches} onPick={onPick} />}
      {searches.length <= MAX_SEARCH_COUNT_WITH_SAMPLES && (
        <SampleSearches onPick={onPick} />
      )}
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  wide: {flex: 1},
  // Cancels the button's padding, so that its title aligns with the gutter.
  clear: {marginRight: -16},
  search: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12},
});
