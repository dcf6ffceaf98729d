import {StyleSheet, View} from 'react-native';
import {
  AudioButton,
  Chip,
  Hanzi,
  Pinyin,
  Row,
  Text,
} from '../../../components/index.js';
import {playAudio} from '../../../services/audio.js';
import {useScript} from '../../../store/settings.js';
import {beanCorners, size} from '../../../theme/index.js';

const sizeFor = length => [60, 60, 60, 52, 44, 36, 32][length] ?? 26;

export const Headword = ({word}) => {
  const otherScript =
    useScript() === 'simplified' ? 'traditional' : 'simplified';
  const length = [...word.simplified].length;
  return (
    <Row style={styles.headword}>
      <View style={styles.texts}>
        <Row wrap style={styles.scripts}>
          <Hanzi role="heading" word={word} size={sizeFor(length)} selectable />
          {word.simplified !== word.traditional && (
            <Text chinese lang="zh" variant="heading" color="muted" selectable>
              {word[otherScript]}
            </Text>
          )}
        </Row>
        <Pinyin
          pinyin={word.pinyin}
          variant={length > 4 ? 'subheading' : 'title'}
          selectable
        />
        {word.taiwanPinyin ? (
          <Text variant="small" color="muted">
            In Taiwan: <Pinyin pinyin={word.taiwanPinyin} variant="small" />
          </Text>
        ) : null}
      </View>
      <View style={styles.audio}>
        <AudioButton
          audioKey={word.audioKey}
          fill="sky"
          iconSize={30}
          style={styles.play}
        />
        <Chip
          title="Slow"
          label="Play slowly"
          fill="card"
          onPress={() => playAudio(word.audioKey, {slow: true})}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  headword: {
    alignItems: 'flex-start',
    paddingHorizontal: size.gutter,
    paddingBottom: 14,
  },
  texts: {flex: 1},
  scripts: {alignItems: 'baseline', rowGap: 0},
  audio: {alignItems: 'center', gap: 2, paddingTop: 8},
  play: {...beanCorners(), width: 64, height: 64},
});
