import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {
  MAX_NAME_LENGTH,
  displayNameSchema,
} from '../../../core/validation/profile.js';
import {parseInput} from '../../../core/validation/parseInput.js';
import {countCharacters} from '../../../core/validation/text.js';
import {Button, TextField} from '../../components/index.js';
import {patchUser} from '../../services/api/profile.js';
import {mergeIntoUser} from '../../services/user.js';
import {confirm} from '../../store/confirm.js';
import {showToast} from '../../store/toast.js';

const saveName = async text => {
  const {displayName} = await patchUser({
    displayName: parseInput(displayNameSchema, text),
  });
  await mergeIntoUser({displayName});
};

const useDiscardConfirmation = hasUnsavedName => {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedName, async ({data}) => {
    const isConfirmed = await confirm({
      title: 'Discard the new name?',
      message: "You haven't saved it yet.",
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      danger: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
};

export const NameForm = ({savedName}) => {
  // `draft.initialName` pins the field's key, so a refresh never replaces typed text.
  const [draft, setDraft] = useState(null);
  const initialName = draft?.initialName ?? savedName;
  const text = draft?.text ?? savedName;
  const hasUnsavedName = text.trim() !== savedName;
  useDiscardConfirmation(hasUnsavedName);

  const mutation = useMutation({
    mutationFn: saveName,
    onSuccess: () => {
      Keyboard.dismiss();
      setDraft(null);
      showToast('Name saved');
    },
  });
  const handleChangeText = newText => {
    mutation.reset();
    setDraft({initialName, text: newText});
  };
  const handleSubmit = () => mutation.mutate(text);

  return (
    <>
      <TextField
        key={initialName}
        showLabel
        label="Name"
        defaultValue={initialName}
        hint={`${countCharacters(text)} of ${MAX_NAME_LENGTH} characters`}
        error={mutation.error?.message}
        readOnly={mutation.isPending}
        autoCapitalize="words"
        autoComplete="nickname"
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        title="Save name"
        busy={mutation.isPending}
        disabled={!hasUnsavedName}
        onPress={handleSubmit}
      />
    </>
  );
};
