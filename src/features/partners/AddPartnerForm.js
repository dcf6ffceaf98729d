import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {Button, TextField} from '../../components/index.js';
import {showToast} from '../../store/toast.js';
import {addPartner} from './partnerList.js';

export const AddPartnerForm = () => {
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const mutation = useMutation({
    mutationFn: addPartner,
    onSuccess: partner => {
      Keyboard.dismiss();
      inputRef.current?.clear();
      setText('');
      showToast(`You and ${partner.displayName} are now partners`);
    },
  });
  const handleSubmit = () => {
    if (!mutation.isPending) {
      mutation.mutate(text);
    }
  };

  return (
    <TextField
      ref={inputRef}
      showLabel
      label="Partner's code"
      placeholder="8 letters and digits"
      fill="card"
      error={mutation.variables === text ? mutation.error?.message : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={setText}
      onSubmitEditing={handleSubmit}>
      <Button
        kind="link"
        title="Add"
        busy={mutation.isPending}
        onPress={handleSubmit}
      />
    </TextField>
  );
};
