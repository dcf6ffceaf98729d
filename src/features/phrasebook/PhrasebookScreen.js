import {useDeferredValue, useMemo, useState} from 'react';
import {matchesWord} from '../../../core/search/index.js';
import {
  BackHeader,
  Button,
  ErrorView,
  Footer,
  IconButton,
  LoadingView,
  Screen,
  Sheet,
} from '../../components/index.js';
import {useStudyQuery} from '../../services/study/index.js';
import {readStars} from '../../services/study/stars.js';
import {EmptyPhrasebook} from './EmptyPhrasebook.js';
import {FilterField} from './FilterField.js';
import {StarList} from './StarList.js';
import {TransferSheet} from './TransferSheet.js';

const filterStars = (stars, query) =>
  query ? stars.filter(({word}) => word && matchesWord(query, word)) : stars;

export const PhrasebookScreen = ({navigation}) => {
  const [typed, setTyped] = useState('');
  const [isTransferring, setIsTransferring] = useState(false);
  const query = useDeferredValue(typed.trim());
  const {
    data: stars,
    error,
    refetch,
  } = useStudyQuery(['stars'], readStars, {
    lists: ['stars'],
    structuralSharing: false,
  });
  const shown = useMemo(() => filterStars(stars ?? [], query), [stars, query]);

  const handleReview = () =>
    navigation.navigate(
      'ReviewSession',
      query ? {entryIds: shown.map(star => star.entryId)} : {starred: true},
    );

  return (
    <Screen>
      <BackHeader title="Phrasebook" twin="生词本">
        <IconButton
          icon="ellipsis-horizontal"
          label="Import or export"
          onPress={() => setIsTransferring(true)}
        />
      </BackHeader>
      {stars?.length > 0 && <FilterField text={typed} onChange={setTyped} />}
      <Sheet>
        {!stars && !error && <LoadingView />}
        {!stars && error && (
          <ErrorView
            title="Couldn't open your phrasebook"
            error={error}
            onRetry={refetch}
          />
        )}
        {stars?.length === 0 && <EmptyPhrasebook />}
        {stars?.length > 0 && (
          <StarList stars={shown} total={stars.length} query={query} />
        )}
        {shown.length > 0 && (
          <Footer>
            <Button title="Review these" icon="albums" onPress={handleReview} />
          </Footer>
        )}
      </Sheet>
      <TransferSheet
        visible={isTransferring}
        stars={stars ?? []}
        onClose={() => setIsTransferring(false)}
      />
    </Screen>
  );
};
