import {StyleSheet, View} from 'react-native';
import {Heading} from '../../../components/index.js';
import {size} from '../../../theme/index.js';

export const Section = ({title, twin, children}) => (
  <View style={styles.section}>
    <Heading title={title} twin={twin} />
    {children}
  </View>
);

const styles = StyleSheet.create({section: {gap: size.gap}});
