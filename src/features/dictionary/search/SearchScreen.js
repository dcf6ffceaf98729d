import {Screen, Sheet, TabHeader} from '../../../components/index.js';
import {useHasPack} from '../../../services/dictionary.js';
import {useOnline} from '../../../services/network.js';
import {PackStrip} from '../../pack-download/index.js';
import {TrialChip, TrialNotice} from '../../subscription/index.js';
import {NoDictionary} from './NoDictionary.js';
import {RecentSearches} from './RecentSearches.js';
import {Results} from './Results.js';
import {SearchBar} from './SearchBar.js';
import {useSearchText} from './useSearchText.js';

const SheetContent = ({search}) => {
  const hasPack = useHasPack();
  const online = useOnline();
  const query = search.text.trim();
  if (!hasPack && !online) {
    return <NoDictionary />;
  }
  return query ? (
    <Results query={query} />
  ) : (
    <RecentSearches onPick={search.replace} />
  );
};

export const SearchScreen = () => {
  const search = useSearchText();
  return (
    <Screen>
      <TabHeader title="Dictionary" twin="词典">
        <TrialChip />
      </TabHeader>
      <SearchBar search={search} />
      {search.text === '' && <TrialNotice />}
      <PackStrip />
      <Sheet>
        <SheetContent search={search} />
      </Sheet>
    </Screen>
  );
};
