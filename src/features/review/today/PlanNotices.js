import {
  BACKLOG_LIMIT,
  CORRECT_RATE_FLOOR,
} from '../../../../core/adaptation/index.js';
import {Notice} from '../../../components/index.js';
import {useSyncStatus} from '../../../services/sync/index.js';

const REASONS = {
  backlog: `more than ${BACKLOG_LIMIT} cards were waiting`,
  accuracy: `under ${CORRECT_RATE_FLOOR * 100}% of the last 7 days' answers were right`,
};

const NeverSyncedNotice = () => {
  const hasPulledCards = useSyncStatus(status => status.hasPulledCards);
  return hasPulledCards ? null : (
    <Notice
      fill="card"
      icon="cloud-download-outline"
      message="This device hasn't synced yet. If you have studied before, connect first so that your words don't start over."
    />
  );
};

/** Explains why today's plan is reduced or incomplete. */
export const PlanNotices = ({plan: {pace, newPerDay, needsDictionary}}) => (
  <>
    <NeverSyncedNotice />
    {pace.halvedFor && (
      <Notice
        fill="card"
        icon="leaf-outline"
        message={`New words are halved to ${newPerDay} today, because ${REASONS[pace.halvedFor]}.`}
      />
    )}
    {needsDictionary && (
      <Notice
        fill="card"
        icon="cloud-offline-outline"
        message="More new words need a connection or the downloaded dictionary. Your cards and stars still work."
      />
    )}
  </>
);
