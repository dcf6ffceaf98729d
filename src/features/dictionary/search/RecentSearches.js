import {StyleSheet} from 'react-native';
import {
  Button,
  Heading,
  Icon,
  Row,
  ScrollBody,
  Text,
  Touchable,
} from '../../../components/index.js';
import {FirstVisit} from './FirstVisit.js';
import {clearSearchHistory, useSearchHistory} from './searchHistory.js';

export const RecentSearches = ({onPick}) => {
  const searches = useSearchHistory(state => state.searches);
  if (searches.length === 0) {
    return <FirstVisit onPick={onPick} />;
  }
  return (
    <ScrollBody style={styles.body}>
      <Row>
        <Heading title="Recent" twin="最近" style={styles.wide} />
        <Button
          kind="link"
          title="Clear"
          label="Clear recent searches"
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
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  body: {gap: 0},
  wide: {flex: 1},
  search: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12},
});
