import {ActivityIndicator, StyleSheet} from 'react-native';
import {radius, size, useColors} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

const KINDS = {
  primary: {fill: 'sky', ink: 'onFill'},
  secondary: {fill: 'inset', ink: 'text'},
  danger: {fill: 'coral', ink: 'onFill'},
  link: {ink: 'link'},
};

export const Button = ({
  title,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
  ...props
}) => {
  const colors = useColors();
  const {fill, ink} = KINDS[kind];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        fill && {backgroundColor: colors[fill], minHeight: size.button},
        style,
      ]}
      {...props}>
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text bold center color={ink} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.button,
  },
  title: {flexShrink: 1},
});
