import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {BackHeader, Screen} from '../../components/index.js';
import {size} from '../../theme/index.js';

/** In a tab the way out is the tab bar; elsewhere it is a close button. */
export const GatePage = ({children}) => (
  <Screen>
    {useNavigation().getState().type === 'tab' ? (
      <View style={styles.top} />
    ) : (
      <BackHeader close />
    )}
    {children}
  </Screen>
);

const styles = StyleSheet.create({top: {height: size.gutter}});
