import {StyleSheet} from 'react-native';
import {size} from '../theme/index.js';
import {inkOn} from './inkOn.js';
import {Tile} from './Surfaces.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

export const Tag = ({title, fill = 'inset', variant = 'caption', style}) => (
  <Tile fill={fill} style={[styles.tag, style]}>
    <Text variant={variant} color={inkOn(fill)}>
      {title}
    </Text>
  </Tile>
);

/** A tag that can be tapped. */
export const Chip = ({title, fill, ...props}) => (
  <Touchable style={styles.target} {...props}>
    <Tag title={title} fill={fill} variant="small" style={styles.chip} />
  </Touchable>
);

const styles = StyleSheet.create({
  tag: {borderRadius: 12, paddingHorizontal: 10, paddingVertical: 4},
  chip: {borderRadius: 16, paddingHorizontal: 14, paddingVertical: 8},
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
