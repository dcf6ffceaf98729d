import {beanCorners, makeStyles} from '../theme/index.js';
import {Touchable} from './Touchable.js';

/** One option of a `radiogroup`. */
export const ChoiceTile = ({checked, style, ...props}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      style={[styles.tile, checked && styles.checked, style]}
      {...props}
    />
  );
};

const useStyles = makeStyles(colors => ({
  tile: {
    ...beanCorners(),
    padding: 12,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  checked: {borderColor: colors.link, backgroundColor: colors.page},
}));
