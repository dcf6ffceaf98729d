import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboard} from '../services/keyboard.js';
import {makeStyles, radius, size, useColors} from '../theme/index.js';
import {FormScrollView} from './FormScrollView.js';
import {useRaiseToast} from './useRaiseToast.js';

/** Returns the bottom safe-area inset, or 0 if the tab bar or the keyboard covers it. */
export const useBottomInset = () => {
  const {bottom} = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasKeyboard = useKeyboard(state => state.height > 0);
  return hasTabBar || hasKeyboard ? 0 : bottom;
};

/** A page that stays clear of the status bar and the keyboard. */
export const Screen = ({fill = 'page', children}) => (
  <KeyboardAvoidingView
    behavior="padding"
    style={[
      useStyles().screen,
      {backgroundColor: useColors()[fill], paddingTop: useSafeAreaInsets().top},
    ]}>
    {children}
  </KeyboardAvoidingView>
);

/** The white sheet that fills the rest of a page. */
export const Sheet = ({style, children}) => (
  <View style={[useStyles().sheet, style]}>{children}</View>
);

/** Scrolling content with gutters. */
export const ScrollBody = ({style, ...props}) => (
  <FormScrollView
    contentContainerStyle={[
      useStyles().body,
      {paddingBottom: size.gutter + useBottomInset()},
      style,
    ]}
    {...props}
  />
);

/** The main actions, pinned under the scrolling content. */
export const Footer = ({style, children}) => (
  <View
    style={[useStyles().footer, {paddingBottom: 16 + useBottomInset()}, style]}
    onLayout={useRaiseToast()}>
    {children}
  </View>
);

const useStyles = makeStyles(colors => ({
  screen: {flex: 1},
  sheet: {
    // Not `flex: 1`, with which Yoga ignores a caller's flexBasis: 'auto'.
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  body: {flexGrow: 1, padding: size.gutter, gap: size.gap},
  footer: {paddingHorizontal: size.gutter, paddingTop: size.gap, gap: 6},
}));
