import {StyleSheet} from 'react-native';
import {
  AudioButton,
  HskTag,
  Pinyin,
  RegisterTag,
  Row,
  SentenceText,
  Text,
  Tile,
} from '../../../components/index.js';
import {useIsConcealed} from '../../../store/settings.js';
import {Headword} from './Headword.js';
import {Meaning} from './Meaning.js';

const LONG_PINYIN = 20;

const Example = ({example}) => (
  <Tile testID="card-example" style={styles.example}>
    <SentenceText sentence={example} highlightId={example.forEntryId} center />
    <Text variant="small" center>
      {example.en}
    </Text>
    <AudioButton
      audioKey={example.audioKey}
      label="Play the example"
      iconSize={20}
    />
  </Tile>
);

export const CardBack = ({word, example, warning}) => {
  const isHidden = useIsConcealed(word) && !warning.isWarned;
  return (
    <>
      <Headword word={word} />
      <Pinyin
        pinyin={word.pinyin}
        variant={word.pinyin.length > LONG_PINYIN ? 'body' : 'title'}
        center
      />
      <Row gap={6}>
        <RegisterTag word={word} />
        <HskTag word={word} />
      </Row>
      <Meaning word={word} {...warning} />
      {word.audioKey ? (
        <AudioButton audioKey={word.audioKey} style={styles.audio} />
      ) : null}
      {example && !isHidden && <Example example={example} />}
    </>
  );
};

const styles = StyleSheet.create({
  audio: {marginVertical: 6},
  example: {alignSelf: 'stretch', alignItems: 'center', paddingBottom: 2},
});
