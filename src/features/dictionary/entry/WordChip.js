import {Chip, useOpenEntry} from '../../../components/index.js';
import {useScript} from '../../../store/settings.js';

export const WordChip = ({id, word}) => {
  const openEntry = useOpenEntry();
  return (
    <Chip
      role="link"
      title={`${word[useScript()]} ${word.pinyin}`}
      onPress={() => openEntry(id)}
    />
  );
};
