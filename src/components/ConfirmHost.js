import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {create} from 'zustand';
import {answerConfirm, useConfirm} from '../store/confirm.js';
import {Button} from './Button.js';
import {ModalSheet} from './ModalSheet.js';
import {Text} from './Text.js';

const useOpenSheetCount = create(() => 0);

const ConfirmSheet = () => {
  const question = useConfirm(state => state.question);
  if (!question) {
    return null;
  }
  const {title, message, confirmTitle, cancelTitle = 'Cancel'} = question;
  const handleCancel = () => answerConfirm(false);
  return (
    <ModalSheet visible title={title} onClose={handleCancel}>
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      <Button
        kind={question.danger ? 'danger' : 'primary'}
        title={confirmTitle}
        onPress={() => answerConfirm(true)}
      />
      <Button kind="secondary" title={cancelTitle} onPress={handleCancel} />
    </ModalSheet>
  );
};

/** Renders the pending confirmation, unless an open BottomSheet does. */
export const ConfirmHost = () => useOpenSheetCount() === 0 && <ConfirmSheet />;

/** iOS presents a modal over another only if it is nested inside that one. */
export const SheetConfirmHost = () => {
  useEffect(() => {
    useOpenSheetCount.setState(count => count + 1);
    return () => useOpenSheetCount.setState(count => count - 1);
  }, []);
  return <ConfirmSheet />;
};

const styles = StyleSheet.create({message: {marginBottom: 10}});
