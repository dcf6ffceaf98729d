import {
  BACKLOG_LIMIT,
  CORRECT_RATE_FLOOR,
} from '../../../../core/adaptation/index.js';
import {Notice} from '../../../components/index.js';

const REASONS = {
  backlog: `more than ${BACKLOG_LIMIT} cards were waiting`,
  accuracy: `under ${CORRECT_RATE_FLOOR * 100}% of the last 7 days' answers were right`,
};

/** Says why there are fewer new words than the daily goal. */
export const PlanNotices = ({plan: {pace, newPerDay, needsDictionary}}) => (
  <>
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
