import {StyleSheet, Switch, View} from 'react-native';
import {useColors} from '../theme/index.js';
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
}) => (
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
      <Text variant="small" color="muted" style={styles.value}>
        {value}
      </Text>
    )}
    {children}
  </Touchable>
);

/** The whole row is the switch, so that it is one large target. */
export const SwitchRow = ({checked, onChange, ...props}) => {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      label={props.title}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      {...props}>
      <View aria-hidden inert style={styles.switchFrame}>
        <Switch
          value={checked}
          trackColor={{false: colors.outline, true: colors.sky}}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
        />
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  texts: {flex: 1},
  // Leaves the title most of the row at large text sizes.
  value: {maxWidth: '40%', textAlign: 'right'},
  switchFrame: {pointerEvents: 'none'},
});
