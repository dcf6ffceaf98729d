import {View} from 'react-native';
import {makeStyles, radius} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** A row of a card. It leads somewhere unless children replace its chevron. */
export const ListRow = ({
  icon,
  title,
  detail,
  value,
  color = 'text',
  children = <Icon name="chevron-forward" size={18} />,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} {...props}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value != null && (
        <Text variant="small" color="muted">
          {value}
        </Text>
      )}
      {children}
    </Touchable>
  );
};

/** The whole row is the switch, so that it is one large target. */
export const SwitchRow = ({checked, onChange, ...props}) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      label={props.title}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      {...props}>
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  texts: {flex: 1},
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.sky},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
}));
