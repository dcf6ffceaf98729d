import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {phraseOf} from '../../../../core/phrases.js';
import {
  AudioButton,
  Button,
  ContentWarning,
  Row,
  SentenceText,
  Text,
} from '../../../components/index.js';
import {useIsConcealed} from '../../../store/settings.js';
import {StarButton} from '../../phrasebook/index.js';
import {Section} from './Section.js';
import {useAskTutor} from './useAskTutor.js';

const Example = ({example, alreadyWarned}) => {
  const phrase = phraseOf(example, example.en);
  const [shown, setShown] = useState(alreadyWarned);
  if (useIsConcealed(phrase) && !shown) {
    return <ContentWarning what="This example" onShow={() => setShown(true)} />;
  }
  return (
    <Row gap={0} testID="example">
      <View style={styles.texts}>
        <SentenceText sentence={example} highlightId={example.forEntryId} />
        <Text variant="small">{example.en}</Text>
      </View>
      <StarButton word={phrase} small />
      <AudioButton audioKey={example.audioKey} label="Play the example" />
    </Row>
  );
};

export const Examples = ({entry}) => {
  const askTutor = useAskTutor(entry);
  const hasNone = entry.examplesAreOfParts || entry.examples.length === 0;
  return (
    <Section title="Examples" twin="例句">
      {hasNone && (
        <Text variant="small" color="muted">
          This word has no example of its own.
          {entry.examples.length > 0 && ' These show its parts.'}
        </Text>
      )}
      {entry.examples.map((example, index) => (
        <Example
          key={index}
          example={example}
          alreadyWarned={entry.sensitive}
        />
      ))}
      {hasNone && (
        <Button
          kind="link"
          title="Ask the tutor for examples"
          onPress={() => askTutor({wantsExamples: true})}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({texts: {flex: 1, paddingBottom: 4}});
