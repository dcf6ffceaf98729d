import {View} from 'react-native';
import {makeStyles, radius, size} from '../theme/index.js';
import {FormScrollView} from './FormScrollView.js';
import {useBottomInset} from './Screen.js';

/**
 * An introduction over a white sheet, which scroll together so that a small
 * phone, large text or the keyboard hides nothing. `grow` names the one that
 * takes spare height.
 */
export const SheetPage = ({
  intro,
  grow = 'sheet',
  onSheetLayout,
  children,
  ...props
}) => {
  const styles = useStyles();
  const paddingBottom = size.gap + useBottomInset();
  return (
    <FormScrollView
      bounces={false}
      contentContainerStyle={styles.grown}
      {...props}>
      <View style={[styles.intro, grow === 'intro' && styles.grown]}>
        {intro}
      </View>
      <View
        style={[
          styles.sheet,
          grow === 'sheet' && styles.grown,
          {paddingBottom},
        ]}
        onLayout={onSheetLayout}>
        {children}
      </View>
    </FormScrollView>
  );
};

const useStyles = makeStyles(colors => ({
  grown: {flexGrow: 1},
  intro: {
    justifyContent: 'center',
    gap: size.gap,
    paddingHorizontal: size.gutter,
    paddingBottom: size.gutter,
  },
  sheet: {
    gap: 14,
    paddingTop: 24,
    paddingHorizontal: size.gutter,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
}));
