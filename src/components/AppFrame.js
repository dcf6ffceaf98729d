import {StatusBar} from 'expo-status-bar';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {makeStyles, size} from '../theme/index.js';
import {ConfirmHost} from './ConfirmHost.js';
import {ToastHost} from './ToastHost.js';

/** The app's column, centred on a wide window, with what floats over every screen. */
export const AppFrame = ({children}) => {
  const styles = useStyles();
  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar style="auto" />
      <View role="main" style={styles.column}>
        {children}
        <ToastHost />
        <ConfirmHost />
      </View>
    </SafeAreaProvider>
  );
};

const useStyles = makeStyles(colors => ({
  window: {alignItems: 'center', backgroundColor: colors.page},
  column: {flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden'},
}));
