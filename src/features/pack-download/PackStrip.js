import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Icon, ProgressBar, Text, Touchable} from '../../components/index.js';
import {beanCorners, makeStyles, radius, size} from '../../theme/index.js';
import {formatPercent, shareOf} from './amounts.js';
import {useStatus} from './useStatus.js';

const OFFERS = {none: 'Download', update: 'Update', failed: 'Details'};

/** A slim line on the Dictionary tab that leads to the Download screen. Gone once all is well. */
export const PackStrip = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {pack, phase, icon, brief, aside, isError} = useStatus();
  if (phase === 'installed') {
    return null;
  }
  const offer = OFFERS[phase];
  const color = isError ? 'danger' : 'text';
  return (
    <Touchable
      testID="pack-strip"
      style={styles.strip}
      onPress={() => navigation.navigate('Download')}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.middle}>
        <Text variant="small" color={color}>
          {aside && phase === 'downloading'
            ? 'Restarted for a newer dictionary'
            : brief}
        </Text>
        {!offer && (
          <View aria-hidden>
            <ProgressBar share={shareOf(pack)} height={4} />
          </View>
        )}
      </View>
      <Text
        variant="small"
        bold
        color={offer ? 'link' : 'text'}
        style={styles.end}>
        {offer ?? formatPercent(pack)}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  strip: {
    ...beanCorners(radius.button),
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    marginHorizontal: size.gutter,
    marginBottom: size.gap,
    paddingHorizontal: 14,
    paddingVertical: 7,
    backgroundColor: colors.card,
  },
  middle: {flex: 1, gap: 3},
  end: {minWidth: 36, textAlign: 'right'},
}));
