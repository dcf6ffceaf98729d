import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  Icon,
  IconButton,
  Tag,
  Text,
  Tile,
  Touchable,
} from '../../components/index.js';
import {size} from '../../theme/index.js';
import {useAccess, useSubscription} from './state/store.js';
import {describeDaysLeft} from './wording.js';

export const TrialChip = () => {
  const navigation = useNavigation();
  const {phase, daysLeft} = useAccess();
  if (phase !== 'trial') return null;
  const title = describeDaysLeft(daysLeft);
  return (
    <Touchable
      label={`Free trial: ${title}`}
      style={styles.chip}
      onPress={() => navigation.navigate('Subscription')}>
      <Tag title={title} fill="card" />
    </Touchable>
  );
};

const handleDismiss = () => useSubscription.setState({isNoticeDismissed: true});

export const TrialNotice = () => {
  const navigation = useNavigation();
  const {isEnding, daysLeft} = useAccess();
  const isDismissed = useSubscription(state => state.isNoticeDismissed);
  if (!isEnding || isDismissed) return null;
  return (
    <Tile fill="sun" style={styles.notice}>
      <Icon name="hourglass-outline" color="onFill" />
      <Touchable
        style={styles.texts}
        onPress={() => navigation.navigate('Paywall')}>
        <Text variant="small" bold color="onFill">
          Your trial ends{' '}
          {daysLeft === 1 ? 'within a day' : `in ${daysLeft} days`}
        </Text>
        <Text variant="small" color="onFill" style={styles.link}>
          See plans
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss"
        fill="sun"
        onPress={handleDismiss}
      />
    </Tile>
  );
};

const styles = StyleSheet.create({
  chip: {minHeight: size.target, justifyContent: 'center'},
  notice: {
    marginHorizontal: size.gutter,
    marginBottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 0,
    paddingRight: 6,
  },
  texts: {flex: 1, paddingVertical: size.gap},
  link: {textDecorationLine: 'underline'},
});
