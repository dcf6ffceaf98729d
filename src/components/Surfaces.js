import {View} from 'react-native';
import {
  beanCorners,
  makeStyles,
  radius,
  shadow,
  size,
  useColors,
} from '../theme/index.js';
import {Icon} from './Icon.js';
import {inkOn} from './inkOn.js';

export const Card = ({style, ...props}) => (
  <View style={[useStyles().card, style]} {...props} />
);

export const Tile = ({fill = 'inset', style, ...props}) => (
  <View
    style={[useStyles().tile, {backgroundColor: useColors()[fill]}, style]}
    {...props}
  />
);

export const IconTile = ({icon, fill = 'cyan', size: side = 36}) => (
  <Tile
    fill={fill}
    style={[
      useStyles().iconTile,
      {width: side, height: side, borderRadius: side / 3},
    ]}>
    <Icon name={icon} size={side / 2} color={inkOn(fill)} />
  </Tile>
);

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = makeStyles(colors => ({
  card: {
    ...shadow,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: 16,
    gap: size.gap,
  },
  tile: {...beanCorners(), padding: 14},
  iconTile: {padding: 0, alignItems: 'center', justifyContent: 'center'},
  divider: {height: 1, backgroundColor: colors.inset},
}));
