import {StyleSheet} from 'react-native';
import {Heading, ScrollBody, StateView} from '../../../components/index.js';
import {ResultRow} from './ResultRow.js';

export const NoMatch = ({suggestions, onOpen}) => (
  <ScrollBody style={styles.body}>
    <StateView
      icon="search-outline"
      title="No match"
      message="Check the spelling, or try fewer characters or a simpler word."
    />
    {suggestions.length > 0 && <Heading title="Did you mean" twin="猜你想找" />}
    {suggestions.map(word => (
      <ResultRow key={word.id} word={word} onOpen={onOpen} />
    ))}
  </ScrollBody>
);

const styles = StyleSheet.create({body: {flexGrow: 0, gap: 0}});
