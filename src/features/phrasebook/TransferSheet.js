import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {exportWordList} from '../../../core/word-lists/index.js';
import {
  BottomSheet,
  Button,
  Divider,
  ListRow,
  Notice,
} from '../../components/index.js';
import {outside} from '../../config/outside.js';
import {useScript} from '../../store/settings.js';

const EXPORTS = [
  {
    format: 'anki',
    title: 'Export for Anki',
    detail: 'A text file of fronts and backs',
  },
  {
    format: 'pleco',
    title: 'Export for Pleco',
    detail: 'Also opens in a spreadsheet',
  },
];

export const TransferSheet = ({visible, stars, onClose}) => {
  const navigation = useNavigation();
  const script = useScript();

  // The sheet stays open meanwhile: iOS can't share from a modal that is closing.
  const sharing = useMutation({
    mutationFn: format => {
      const words = stars.flatMap(star => star.word ?? []);
      return outside.platform.textFiles.share(
        `cidou-${format}.txt`,
        exportWordList(words, {format, script}),
      );
    },
    onSuccess: onClose,
  });

  const handleImport = () => {
    onClose();
    navigation.navigate('ImportWords');
  };

  return (
    <BottomSheet
      visible={visible}
      title="Import or export"
      twin="导入导出"
      onClose={onClose}>
      <ListRow
        icon="download-outline"
        title="Import words"
        detail="From Pleco, Anki, a spreadsheet or a pasted list"
        onPress={handleImport}
      />
      <Divider />
      {EXPORTS.map(({format, ...texts}) => (
        <ListRow
          key={format}
          icon="share-outline"
          disabled={stars.length === 0 || sharing.isPending}
          onPress={() => sharing.mutate(format)}
          {...texts}
        />
      ))}
      {sharing.isError && (
        <Notice
          error
          message="Couldn't export. Free some space and try again."
        />
      )}
      <Button kind="secondary" title="Close" onPress={onClose} />
    </BottomSheet>
  );
};
