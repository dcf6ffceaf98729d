import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboard} from '../services/keyboard.js';
import {hideToast, useToast, useToastClearance} from '../store/toast.js';
import {beanCorners, makeStyles, shadow, size} from '../theme/index.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

const ABOVE_BOTTOM_BARS = 96;

export const ToastHost = () => {
  const styles = useStyles();
  const toast = useToast(state => state.toast);
  const keyboardHeight = useKeyboard(state => state.height);
  const clearanceHeight = useToastClearance(state => state.height);
  const bottomInset = useSafeAreaInsets().bottom;
  const bottom = Math.max(
    bottomInset + ABOVE_BOTTOM_BARS,
    bottomInset + keyboardHeight + size.gap,
    clearanceHeight,
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? 7000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const handleAction = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View style={[styles.toast, !toast.action && styles.passive, {bottom}]}>
      <Text role="status" color="page" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable style={styles.action} onPress={handleAction}>
          <Text bold color="page" style={styles.actionTitle}>
            {toast.action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  toast: {
    ...beanCorners(),
    ...shadow,
    position: 'absolute',
    left: size.gutter,
    right: size.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.text,
  },
  passive: {pointerEvents: 'none'},
  message: {flex: 1, paddingHorizontal: 16, paddingVertical: 14},
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  actionTitle: {textDecorationLine: 'underline'},
}));
