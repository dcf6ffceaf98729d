import {StyleSheet, View} from 'react-native';
import {size} from '../theme/index.js';

export const Row = ({gap = size.gap, wrap = false, style, ...props}) => (
  <View
    style={[
      styles.row,
      wrap && styles.wrap,
      {columnGap: gap, rowGap: gap},
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
