import {StyleSheet} from 'react-native';
import {AudioButton, Button, Text} from '../../../components/index.js';
import {beanCorners} from '../../../theme/index.js';
import {Headword} from './Headword.js';
import {Meaning} from './Meaning.js';

const PROMPTS = {
  reading: 'How is it said, and what does it mean?',
  recall: 'How do you say it in Chinese?',
  listening: 'Listen. What does it mean?',
};

export const CardFront = ({word, mode, warning, onSkipListening}) => (
  <>
    {mode === 'reading' && <Headword word={word} />}
    {mode === 'recall' && <Meaning word={word} variant="title" {...warning} />}
    {mode === 'listening' && (
      <AudioButton
        audioKey={word.audioKey}
        fill="sky"
        iconSize={52}
        style={styles.listen}
      />
    )}
    <Text variant="small" color="muted" center style={styles.prompt}>
      {PROMPTS[mode]}
      {'\n'}Tap or swipe to flip.
    </Text>
    {mode === 'listening' && (
      <Button
        kind="link"
        title="I can't listen now"
        onPress={onSkipListening}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  listen: {...beanCorners(36), width: 112, height: 112},
  prompt: {marginTop: 8},
});
