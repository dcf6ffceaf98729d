import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {parseInput} from '../../../core/validation/parseInput.js';
import {titleSchema} from '../../../core/validation/tutor.js';
import {
  BottomSheet,
  Button,
  Notice,
  Text,
  TextField,
} from '../../components/index.js';
import {removeConversation, renameConversation} from './state/conversations.js';

const RenameForm = ({conversation, onDone, onDelete}) => {
  const [input, setInput] = useState(conversation.title);
  const mutation = useMutation({
    mutationFn: async () =>
      renameConversation(conversation.id, parseInput(titleSchema, input)),
    onSuccess: onDone,
  });
  const handleSave = () => mutation.mutate();
  return (
    <>
      <TextField
        showLabel
        label="Title"
        defaultValue={conversation.title}
        error={mutation.error?.message}
        enterKeyHint="done"
        onChangeText={setInput}
        onSubmitEditing={handleSave}
      />
      <Button
        title="Save title"
        busy={mutation.isPending}
        onPress={handleSave}
      />
      <Button
        kind="secondary"
        icon="trash-outline"
        title="Delete conversation"
        onPress={onDelete}
      />
    </>
  );
};

const DeleteConfirmation = ({conversation, onDone}) => {
  const mutation = useMutation({
    mutationFn: () => removeConversation(conversation),
    onSuccess: onDone,
  });
  return (
    <>
      <Text color="muted">
        “{conversation.title}” will be gone from all your devices. Words that
        you starred stay in your phrasebook.
      </Text>
      {mutation.error && <Notice error message={mutation.error.message} />}
      <Button
        kind="danger"
        title="Delete"
        busy={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );
};

/** Both steps share one modal, since iOS cannot present one while dismissing another. */
export const ConversationSheet = ({
  conversation,
  onClose,
  onDeleted = onClose,
}) => {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <BottomSheet
      visible
      title={isDeleting ? 'Delete this conversation?' : 'Conversation'}
      twin={isDeleting ? undefined : '对话'}
      onClose={onClose}>
      {isDeleting ? (
        <DeleteConfirmation conversation={conversation} onDone={onDeleted} />
      ) : (
        <RenameForm
          conversation={conversation}
          onDone={onClose}
          onDelete={() => setIsDeleting(true)}
        />
      )}
      <Button kind="link" title="Cancel" onPress={onClose} />
    </BottomSheet>
  );
};
