import {Button, Notice, Text} from '../../../components/index.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';
import {WordSection} from './Section.js';

/** What is known without an entry: of a starred phrase, or while offline with no pack. */
export const SavedWordDetails = ({word, error, onRetry}) => {
  const {data} = useDictionaryQuery('annotate', [[word.simplified]]);
  const parts = (data?.[0].tokens ?? [])
    .filter(token => token.entryId)
    .map(token => ({...token, id: token.entryId}));
  return (
    <>
      <Text variant="subheading" selectable>
        {word.gloss}
      </Text>
      {error && (
        <Notice error message={error.message}>
          <Button kind="link" title="Retry" onPress={() => onRetry()} />
        </Notice>
      )}
      <WordSection title="Word by word" twin="逐词" words={parts} />
    </>
  );
};
