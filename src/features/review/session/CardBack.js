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
import {useIsShortWindow} from '../../../theme/useIsShortWindow.js';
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
  const isShortWindow = useIsShortWindow();
  const audioButton = word.audioKey ? (
    <AudioButton audioKey={word.audioKey} />
  ) : null;
  return (
    <>
      <Headword word={word} />
      <Row>
        <Pinyin
          pinyin={word.pinyin}
          variant={word.pinyin.length > LONG_PINYIN ? 'body' : 'title'}
          center
          style={styles.pinyin}
        />
        {isShortWindow && audioButton}
      </Row>
      <Row gap={6}>
        <RegisterTag word={word} />
        <HskTag word={word} />
      </Row>
      <Meaning word={word} {...warning} />
      {!isShortWindow && audioButton}
      {example && !isHidden && <Example example={example} />}
    </>
  );
};

const styles = StyleSheet.create({
  pinyin: {flexShrink: 1},
  example: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: 4,
    paddingBottom: 2,
  },
});
