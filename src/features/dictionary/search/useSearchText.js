import {useRef, useState} from 'react';

/**
 * The search field's text. The field is uncontrolled, so that pinyin composition
 * works on iOS; text from elsewhere goes in by mounting it afresh.
 */
export const useSearchText = () => {
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [preset, setPreset] = useState({text: '', key: 0});

  const replace = (newText, {focus = false} = {}) => {
    setText(newText);
    setPreset(({key}) => ({text: newText, key: key + 1, focus}));
  };

  const clearText = ({focus}) => {
    if (preset.text !== '') {
      replace('', {focus});
      return;
    }
    // Clearing in place keeps the keyboard open; remounting closes and reopens it.
    setText('');
    inputRef.current.clear();
    if (focus) {
      inputRef.current.focus();
    }
  };

  return {text, setText, replace, clearText, preset, inputRef};
};
