import {useImperativeHandle, useRef} from 'react';
import {ScrollView, TextInput} from 'react-native';
import {useKeyboard} from '../services/keyboard.js';

// Fits the field's hint or error and a button.
const SPACE_BELOW_INPUT = 110;

/** A ScrollView that scrolls to its focused input when the keyboard shrinks it. */
export const FormScrollView = ({ref, onLayout, ...props}) => {
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current, []);

  const scrollToFocusedInput = event => {
    if (useKeyboard.getState().height === 0) {
      return;
    }
    const viewportHeight = event.nativeEvent.layout.height;
    const scrollView = scrollRef.current;
    // The callback runs only if the input is inside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (left, top, width, height) => {
        const offset = top + height + SPACE_BELOW_INPUT - viewportHeight;
        if (offset > 0) {
          scrollView.scrollTo({y: Math.min(offset, top)});
        }
      },
    );
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout ?? scrollToFocusedInput}
      {...props}
    />
  );
};
