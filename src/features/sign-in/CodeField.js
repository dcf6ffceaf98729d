import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {CODE_LENGTH, codeIn} from '../../../core/validation/signIn.js';
import {Row, Text} from '../../components/index.js';
import {
  beanCorners,
  makeStyles,
  radius,
  size,
  useScheme,
} from '../../theme/index.js';

/** One unseen input lies over the six boxes, so that paste and autofill fill them all. */
export const CodeField = ({code, isWrong, onChange}) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const next = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <Row gap={8} aria-hidden>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isWrong && styles.wrong,
              isFocused && index === next && styles.next,
            ]}>
            <Text variant="title" bold maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        aria-invalid={isWrong}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={useScheme()}
        value={code}
        style={[StyleSheet.absoluteFill, styles.input]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={text => onChange(codeIn(text, code))}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: {
    ...beanCorners(radius.button),
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  next: {borderColor: colors.link},
  wrong: {borderColor: colors.danger},
  // iOS sends no touches to a view that is fainter than this.
  input: {opacity: 0.02, color: 'transparent', fontSize: 16},
}));
