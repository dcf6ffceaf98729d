import {Pressable, StyleSheet} from 'react-native';

export const Touchable = ({role = 'button', label, style, ...props}) => (
  <Pressable
    role={role}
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
