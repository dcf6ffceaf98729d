import {StyleSheet, View} from 'react-native';
import {beanCorners, useColors} from '../theme/index.js';
import {Text} from './Text.js';

export const BeanMark = ({size}) => (
  <View
    aria-hidden
    style={[
      styles.bean,
      beanCorners(size / 2),
      {width: size, height: size, backgroundColor: useColors().sun},
    ]}>
    <Text
      chinese
      color="onFill"
      allowFontScaling={false}
      style={{fontSize: size / 2, lineHeight: size * 0.7}}>
      词
    </Text>
  </View>
);

const styles = StyleSheet.create({
  bean: {alignItems: 'center', justifyContent: 'center'},
});
