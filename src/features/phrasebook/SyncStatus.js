import {ActivityIndicator} from 'react-native';
import {Icon, ListRow} from '../../components/index.js';
import {now} from '../../config/outside.js';
import {flushSync, useSyncStatus} from '../../services/sync/index.js';
import {useColors} from '../../theme/index.js';
import {describeSync} from './describeSync.js';

/** A row for a card: when the account last synced and what waits. A tap syncs now. */
export const SyncStatus = () => {
  const status = useSyncStatus();
  const colors = useColors();
  return (
    <ListRow
      testID="sync-status"
      accessibilityHint="Syncs now"
      onPress={flushSync}
      {...describeSync(status, now())}>
      {status.isSyncing ? (
        <ActivityIndicator color={colors.link} aria-hidden />
      ) : (
        <Icon name="refresh" size={20} color="link" />
      )}
    </ListRow>
  );
};
