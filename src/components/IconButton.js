import {StyleSheet} from 'react-native';
import {radius, size, useColors} from '../theme/index.js';
import {Icon} from './Icon.js';
import {inkOn} from './inkOn.js';
import {Touchable} from './Touchable.js';

/** A round button. `fill` is a palette key, or null for none. */
export const IconButton = ({
  icon,
  iconSize,
  fill = 'card',
  color = inkOn(fill),
  style,
  ...props
}) => (
  <Touchable
    style={[styles.button, {backgroundColor: useColors()[fill]}, style]}
    {...props}>
    <Icon name={icon} size={iconSize} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
