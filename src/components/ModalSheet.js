import {useEffect} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, size} from '../theme/index.js';
import {Heading} from './Heading.js';
import {ScrollBody} from './Screen.js';

/** The modal of BottomSheet and of the confirmation sheet. */
export const ModalSheet = ({visible, title, twin, onClose, children}) => {
  const styles = useStyles();
  const paddingBottom = size.gutter + useSafeAreaInsets().bottom;

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => {
    if (visible && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.backdrop}
          onPress={onClose}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <ScrollBody style={[styles.body, {paddingBottom}]}>
            <Heading variant="heading" title={title} twin={twin} />
            {children}
          </ScrollBody>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = makeStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  backdrop: {
    flexGrow: 1,
    minHeight: 80,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  body: {paddingTop: 28},
}));
