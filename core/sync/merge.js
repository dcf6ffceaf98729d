import {toIsoString} from '../toIsoString.js';

/** How far ahead of the server a stamp may be, since no skew is measured exactly. */
export const STAMP_TOLERANCE_MS = 60_000;

// After the stamp, a tie goes to the record that keeps more of the learner's work.
const rankOf = record => [
  record.updatedAt,
  !record.deleted,
  record.reps,
  record.lapses,
  record.due,
  record.intervalDays,
  record.ease,
  record.state,
  record.suspended,
];

/** Above 0 if star or card `a` wins over `b`, below 0 if it loses, 0 if they agree. */
export const compareVersions = (a, b) => {
  const [ours, theirs] = [rankOf(a), rankOf(b)];
  const index = ours.findIndex((value, at) => value !== theirs[at]);
  if (index < 0) {
    return 0;
  }
  return ours[index] > theirs[index] ? 1 : -1;
};

/** The winning version, with the loser's word if it has none of its own. */
export const mergeVersions = (held, incoming) => {
  if (!held) {
    return incoming;
  }
  const [winner, loser] =
    compareVersions(incoming, held) > 0 ? [incoming, held] : [held, incoming];
  return winner.word || !loser.word ? winner : {...winner, word: loser.word};
};

/** A change always follows the version that it replaces, whatever the clock says. */
export const nextStamp = (now, previous) =>
  toIsoString(previous ? Math.max(now, Date.parse(previous) + 1) : now);

/** A stamp from the future would win over every change until then. */
export const clampStamps = (record, now) => {
  const clamp = stamp =>
    Date.parse(stamp) > now + STAMP_TOLERANCE_MS ? toIsoString(now) : stamp;
  return {
    ...record,
    updatedAt: clamp(record.updatedAt),
    ...(record.createdAt && {createdAt: clamp(record.createdAt)}),
  };
};

/**
 * What to add to the device's clock to get the server's. The server read its
 * clock somewhere within the request, so a skew that fits that span is kept.
 */
export const measureSkew = (skewMs, {sentAt, serverTime, receivedAt}) => {
  const least = serverTime - receivedAt;
  const most = serverTime - sentAt;
  return least <= skewMs && skewMs <= most
    ? skewMs
    : Math.round((least + most) / 2);
};
