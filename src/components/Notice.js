import {StyleSheet} from 'react-native';
import {Icon} from './Icon.js';
import {inkOn} from './inkOn.js';
import {Tile} from './Surfaces.js';
import {Text} from './Text.js';
import {useAnnouncement} from './useAnnouncement.js';

/** A message within a screen. Children, such as a link button, go on the right. */
export const Notice = ({
  message,
  error = false,
  icon = error ? 'alert-circle-outline' : 'information-circle-outline',
  fill = 'inset',
  style,
  children,
}) => {
  const color = error ? 'danger' : inkOn(fill);
  useAnnouncement(error ? message : null);
  return (
    <Tile fill={fill} style={[styles.notice, style]}>
      <Icon name={icon} size={24} color={color} />
      <Text
        role={error ? 'alert' : 'status'}
        aria-live="polite"
        color={color}
        style={styles.message}>
        {message}
      </Text>
      {children}
    </Tile>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 4,
  },
  message: {flex: 1, paddingVertical: 8, fontSize: 15, lineHeight: 21},
});
