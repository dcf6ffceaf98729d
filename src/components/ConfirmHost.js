import {StyleSheet} from 'react-native';
import {answerConfirm, useConfirm} from '../store/confirm.js';
import {BottomSheet} from './BottomSheet.js';
import {Button} from './Button.js';
import {Text} from './Text.js';

export const ConfirmHost = () => {
  const question = useConfirm(state => state.question);
  if (!question) {
    return null;
  }
  const {title, message, confirmTitle, cancelTitle = 'Cancel'} = question;
  const handleCancel = () => answerConfirm(false);
  return (
    <BottomSheet visible title={title} onClose={handleCancel}>
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      <Button
        kind={question.danger ? 'danger' : 'primary'}
        title={confirmTitle}
        onPress={() => answerConfirm(true)}
      />
      <Button kind="secondary" title={cancelTitle} onPress={handleCancel} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({message: {marginBottom: 10}});
