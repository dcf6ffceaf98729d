import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton, ProgressBar, Row, Text} from '../../../components/index.js';
import {useHardwareBack} from '../../../components/useHardwareBack.js';
import {size} from '../../../theme/index.js';

export const SessionHeader = ({session, moves}) => {
  const navigation = useNavigation();
  const {queue, answers, finished, total, lastMove} = session;
  const hasQuestions = queue.length > 0;
  const isInProgress = hasQuestions && answers.length > 0;

  useHardwareBack(isInProgress ? moves.end : null);
  // From iOS 26 the back swipe starts anywhere, so it would capture a card flip.
  useLayoutEffect(() => {
    navigation.setOptions({gestureEnabled: !hasQuestions});
  }, [navigation, hasQuestions]);

  return (
    <Row style={styles.header}>
      <IconButton
        icon="close"
        label={isInProgress ? 'End session' : 'Close'}
        onPress={isInProgress ? moves.end : () => navigation.goBack()}
      />
      <ProgressBar
        share={finished / total}
        label="Cards finished"
        height={10}
        track="card"
        style={styles.bar}
      />
      <Text variant="small" color="muted" testID="session-count">
        {finished} / {total}
      </Text>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!lastMove}
        onPress={moves.undo}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: size.gutter, paddingVertical: 12},
  bar: {flex: 1},
});
