import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {Checking} from './Checking.js';
import {GatePage} from './GatePage.js';
import {Paywall} from './paywall/Paywall.js';
import {recordOpenedEntry, useIsEntryFree} from './state/openEntries.js';
import {useAccess} from './state/store.js';
import {tick} from './state/watchSubscription.js';

const Closed = ({feature}) =>
  useAccess().phase === 'unknown' ? (
    <GatePage>
      <Checking />
    </GatePage>
  ) : (
    <Paywall feature={feature} />
  );

/** Shows the paywall in place of a screen, so a purchase lands on that screen. */
export const Gate = ({feature, children}) => {
  useFocusEffect(tick);
  return useAccess().hasAccess ? children : <Closed feature={feature} />;
};

export const EntryGate = ({entryId, children}) => {
  const {hasAccess} = useAccess();
  const isOpen = useIsEntryFree(entryId) || hasAccess;
  useFocusEffect(
    useCallback(() => {
      if (isOpen) recordOpenedEntry(entryId);
    }, [isOpen, entryId]),
  );
  return isOpen ? children : <Closed feature="entry" />;
};
