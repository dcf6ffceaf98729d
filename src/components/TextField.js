import {useState} from 'react';
import {DynamicColorIOS, Platform, TextInput, View} from 'react-native';
import {
  fonts,
  makeStyles,
  palettes,
  useColors,
  useScheme,
} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Row} from './Row.js';
import {Text} from './Text.js';
import {useAnnouncement} from './useAnnouncement.js';

// iOS resets typed text to `defaultValue` when the color prop changes, as it would
// on a switch to dark mode. A dynamic color is the same prop in both schemes.
const getInputColor = colors =>
  Platform.OS === 'ios'
    ? DynamicColorIOS({light: palettes.light.text, dark: palettes.dark.text})
    : colors.text;

/**
 * A pill input; children go inside it, on the right. Give it `defaultValue`, and
 * no `value` or `maxLength`: on iOS both break pinyin composition. To change its
 * text, call `ref.clear()` or give it a new `key`.
 */
export const TextField = ({
  label,
  showLabel = false,
  icon,
  hint,
  error,
  fill = 'inset',
  style,
  children,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const border = error ? 'danger' : focused ? 'sky' : fill;
  useAnnouncement(error);

  const handleFocus = event => {
    setFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {showLabel && <Text bold>{label}</Text>}
      <Row
        gap={0}
        style={[
          styles.pill,
          {backgroundColor: colors[fill], borderColor: colors[border]},
        ]}>
        {icon && <Icon name={icon} size={20} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          style={styles.input}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {children}
      </Row>
      {error || hint ? (
        <Text
          variant="small"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  field: {gap: 8},
  pill: {borderRadius: 26, borderWidth: 2, paddingLeft: 16, paddingRight: 4},
  icon: {marginRight: 10},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 140,
    // A browser's multiline input then grows with its text, as a phone's does.
    ...Platform.select({web: {fieldSizing: 'content'}}),
    paddingVertical: 12,
    paddingRight: 8,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: getInputColor(colors),
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
