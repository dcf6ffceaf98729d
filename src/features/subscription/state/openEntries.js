import {isEntryOpen, openEntriesAfter} from '../../../../core/access/index.js';
import {advanceTime, useSubscription} from './store.js';

/** Whether the entry is one of the free ones, or there is a place left for it. */
export const useIsEntryFree = entryId =>
  useSubscription(
    ({entitlement, openedEntries}) =>
      entitlement !== null &&
      isEntryOpen(openEntriesAfter(entitlement, openedEntries), entryId),
  );

export const recordOpenedEntry = entryId => {
  advanceTime();
  useSubscription.setState(({entitlement, reading, openedEntries}) => ({
    openedEntries: openEntriesAfter(entitlement, [
      ...openedEntries,
      {entryId, at: new Date(reading.time).toISOString()},
    ]),
  }));
};
