import {
  BackHeader,
  ErrorView,
  LoadingView,
  Screen,
  Sheet,
  StateView,
} from '../../../components/index.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';
import {EntryGate} from '../../subscription/index.js';
import {EntryDetails} from './EntryDetails.js';
import {SavedWordDetails} from './SavedWordDetails.js';
import {WordPage} from './WordPage.js';

const NoEntry = ({query}) => {
  if (query.isPending) {
    return <LoadingView />;
  }
  return query.error ? (
    <ErrorView
      title="Couldn't open this entry"
      error={query.error}
      onRetry={query.refetch}
    />
  ) : (
    <StateView
      icon="book-outline"
      title="Not in this dictionary"
      message="An update may have respelled the word. Go back and search for it."
    />
  );
};

const Entry = ({id, word}) => {
  const query = useDictionaryQuery('entry', [id]);
  const entry = query.data;
  if (!entry && !word) {
    return (
      <Screen>
        <BackHeader />
        <Sheet>
          <NoEntry query={query} />
        </Sheet>
      </Screen>
    );
  }
  return (
    <WordPage word={entry ?? word}>
      {entry && <EntryDetails entry={entry} />}
      {query.isPending && <LoadingView />}
      {!entry && !query.isPending && (
        <SavedWordDetails
          word={word}
          error={query.error}
          onRetry={query.refetch}
        />
      )}
    </WordPage>
  );
};

export const EntryScreen = ({route}) => (
  <EntryGate entryId={route.params.id}>
    <Entry {...route.params} />
  </EntryGate>
);
