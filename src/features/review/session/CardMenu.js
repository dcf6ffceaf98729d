import {View} from 'react-native';
import {
  isKnownInterval,
  KNOWN_INTERVAL_DAYS,
} from '../../../../core/progress/index.js';
import {
  BottomSheet,
  Button,
  ListRow,
  useOpenEntry,
} from '../../../components/index.js';

export const CardMenu = ({card, onKnown, onSuspend, onClose}) => {
  const openEntry = useOpenEntry();
  const handleOpenEntry = () => {
    onClose();
    openEntry(card.entryId, card.word);
  };
  return (
    <BottomSheet visible title="This card" twin="卡片" onClose={onClose}>
      <View>
        {!isKnownInterval(card.intervalDays) && (
          <ListRow
            icon="checkmark-done"
            title="I already know this"
            detail={`It comes back in ${KNOWN_INTERVAL_DAYS} days`}
            onPress={onKnown}
          />
        )}
        <ListRow
          icon="pause-circle-outline"
          title="Stop reviewing this"
          detail="You can resume it from Review"
          onPress={onSuspend}
        />
        <ListRow
          icon="book-outline"
          title="Open in the dictionary"
          onPress={handleOpenEntry}
        />
      </View>
      <Button kind="secondary" title="Back to the card" onPress={onClose} />
    </BottomSheet>
  );
};
