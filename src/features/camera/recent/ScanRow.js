import dayjs from 'dayjs';
import {StyleSheet} from 'react-native';
import {countOf} from '../../../../core/countOf.js';
import {
  Gloss,
  Hanzi,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components/index.js';
import {formatTime} from '../../../services/formatTime.js';
import {confirm} from '../../../store/confirm.js';
import {useScript} from '../../../store/settings.js';
import {showToast} from '../../../store/toast.js';
import {deleteRecentScan} from './recentScans.js';

export const ScanRow = ({scan, onPress}) => {
  const script = useScript();
  const {word} = scan.lines[0];

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: 'Delete this scan?',
      message: 'Lines that you starred stay in your phrasebook.',
      confirmTitle: 'Delete',
      danger: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteRecentScan(scan.id);
    } catch (error) {
      showToast(`Couldn't delete the scan. ${error.message}`);
    }
  };

  return (
    <Row testID="recent-scan">
      <Touchable style={styles.summary} onPress={onPress}>
        <Hanzi word={word} size={20} numberOfLines={1} />
        <Gloss word={word} variant="body" color="text" numberOfLines={1} />
        <Text variant="small" color="muted">
          {countOf(scan.lines.length, 'line')} ·{' '}
          {dayjs(scan.createdAt).format('D MMM')}, {formatTime(scan.createdAt)}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete the scan of ${word[script]}`}
        fill={null}
        color="muted"
        onPress={handleDelete}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  summary: {flex: 1, gap: 2, paddingVertical: 12},
});
