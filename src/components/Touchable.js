import {Platform, Pressable, StyleSheet} from 'react-native';

// iOS has no trait for the tab role, so VoiceOver would read a tab as static text.
const getPlatformRole = role =>
  role === 'tab' && Platform.OS === 'ios' ? 'button' : role;

export const Touchable = ({role = 'button', label, style, ...props}) => (
  <Pressable
    role={getPlatformRole(role)}
    aria-label={label}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
