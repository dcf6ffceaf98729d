import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Icon, ProgressBar, Text, Touchable} from '../../components/index.js';
import {beanCorners, makeStyles, radius, size} from '../../theme/index.js';
import {formatPercent, shareOf} from './amounts.js';
import {useStatus} from './useStatus.js';

const ACTION_LABELS = {none: 'Download', update: 'Update', failed: 'Details'};

/** A one-line download status on the Dictionary tab that opens the Download screen. */
export const PackStrip = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {pack, phase, icon, summary} = useStatus();
  if (!summary) {
    return null;
  }
  const actionLabel = ACTION_LABELS[phase];
  const color = phase === 'failed' ? 'danger' : 'text';
  return (
    <Touchable
      testID="pack-strip"
      style={styles.strip}
      onPress={() => navigation.navigate('Download')}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.middle}>
        <Text variant="small" color={color}>
          {summary}
        </Text>
        {!actionLabel && (
          <View aria-hidden>
            <ProgressBar share={shareOf(pack)} height={4} />
          </View>
        )}
      </View>
      <Text
        variant="small"
        bold
        color={actionLabel ? 'link' : 'text'}
        style={styles.end}>
        {actionLabel ?? formatPercent(pack)}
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
