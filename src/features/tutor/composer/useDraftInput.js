import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {setDraft, useDraft} from '../state/drafts.js';

/**
 * Binds a draft to an uncontrolled input, since a `value` prop breaks pinyin
 * composition on iOS. A draft that changes elsewhere changes `inputKey`, which
 * remounts the input with the new text.
 */
export const useDraftInput = draftKey => {
  const draft = useDraft(draftKey);
  const isScreenFocused = useIsFocused();
  const inputRef = useRef(null);
  const inputTextRef = useRef(draft);
  const [mount, setMount] = useState({key: 0, defaultValue: draft});

  useEffect(() => {
    if (draft === inputTextRef.current) return;
    if (draft === '') {
      inputTextRef.current = '';
      inputRef.current.clear();
    } else if (isScreenFocused) {
      inputTextRef.current = draft;
      setMount(({key}) => ({key: key + 1, defaultValue: draft}));
    }
  }, [draft, isScreenFocused]);

  const handleChangeText = text => {
    inputTextRef.current = text;
    setDraft(draftKey, text);
  };

  return {
    draft,
    inputKey: mount.key,
    inputProps: {
      ref: inputRef,
      defaultValue: mount.defaultValue,
      onChangeText: handleChangeText,
    },
  };
};
