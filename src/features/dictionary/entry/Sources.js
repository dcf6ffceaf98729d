import {Text} from '../../../components/index.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';

export const Sources = ({entry}) => {
  const {data: info} = useDictionaryQuery('info');
  const used = [entry, ...entry.examples];

  const describe = credit => {
    const numbers = used
      .filter(item => item.source === credit.id && item.sourceId)
      .map(item => `#${item.sourceId}`);
    return [credit.name, ...numbers].join(' ');
  };
  const credits = info?.credits.filter(credit =>
    used.some(item => item.source === credit.id),
  );

  return credits?.length ? (
    <Text variant="caption" color="muted">
      Sources: {credits.map(describe).join(' · ')}
    </Text>
  ) : null;
};
