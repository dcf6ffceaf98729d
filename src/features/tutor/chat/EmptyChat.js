import {StyleSheet} from 'react-native';
import {Heading, ScrollBody} from '../../../components/index.js';
import {useScript} from '../../../store/settings.js';
import {Introduction} from '../Introduction.js';
import {createWordStarters} from '../starterQuestions.js';
import {Starters} from '../Starters.js';
import {WordCard} from './WordCard.js';

/** A conversation before its first question. `word` is the entry that opened it. */
export const EmptyChat = ({word, onSelect}) => {
  const script = useScript();
  return (
    <ScrollBody style={styles.body}>
      {word ? (
        <>
          <WordCard word={word} />
          <Heading title="Ask about it" twin="问一问" style={styles.heading} />
          <Starters
            starters={createWordStarters(word, script)}
            onSelect={onSelect}
          />
        </>
      ) : (
        <Introduction onSelect={onSelect} />
      )}
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  body: {paddingTop: 4, paddingBottom: 12},
  heading: {marginTop: 10},
});
