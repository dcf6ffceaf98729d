import {ScrollView, StyleSheet} from 'react-native';
import {suggestFollowUps} from '../../../../core/tutor/followUps.js';
import {Chip} from '../../../components/index.js';
import {useScript} from '../../../store/settings.js';
import {size} from '../../../theme/index.js';

export const FollowUps = ({chat}) => {
  const script = useScript();
  const [question] = chat.messages.slice(-2);
  if (!question) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {suggestFollowUps(question.text, script).map(text => (
        <Chip
          key={text}
          title={text}
          fill="card"
          disabled={chat.isReplying}
          onPress={() => chat.sendQuestion(text)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -size.gutter},
  chips: {gap: 6, paddingHorizontal: size.gutter},
});
