import {useState} from 'react';
import {Keyboard} from 'react-native';
import {
  IconButton,
  Screen,
  Sheet,
  TabHeader,
} from '../../../components/index.js';
import {useHardwareBack} from '../../../components/useHardwareBack.js';
import {useHasPack} from '../../../services/dictionary.js';
import {useKeyboard} from '../../../services/keyboard.js';
import {useOnline} from '../../../services/network.js';
import {PackStrip} from '../../pack-download/index.js';
import {TrialChip, TrialNotice} from '../../subscription/index.js';
import {HandwritingPad} from '../handwriting/HandwritingPad.js';
import {NoDictionary} from './NoDictionary.js';
import {RecentSearches} from './RecentSearches.js';
import {Results} from './Results.js';
import {SearchBar} from './SearchBar.js';
import {useSearchText} from './useSearchText.js';

const SheetContent = ({search, canSearch}) => {
  const query = search.text.trim();
  if (!canSearch) {
    return <NoDictionary />;
  }
  return query ? (
    <Results query={query} />
  ) : (
    <RecentSearches onPick={search.replace} />
  );
};

const removeLastCharacter = text => [...text].slice(0, -1).join('');

export const SearchScreen = () => {
  const search = useSearchText();
  const hasPack = useHasPack();
  const isOnline = useOnline();
  const canSearch = hasPack || isOnline;
  const [isHandwriting, setIsHandwriting] = useState(false);
  const isPadVisible = isHandwriting && canSearch;
  const hasKeyboard = useKeyboard(state => state.height > 0);
  const hasSpaceForNotices = !isPadVisible && !hasKeyboard;

  const closePad = () => setIsHandwriting(false);
  const openPad = () => {
    Keyboard.dismiss();
    setIsHandwriting(true);
  };
  useHardwareBack(isPadVisible ? closePad : null);

  return (
    <Screen>
      <TabHeader title="Dictionary" twin="词典">
        <TrialChip />
      </TabHeader>
      <SearchBar
        search={search}
        shouldFocusOnClear={!isPadVisible}
        onFocus={closePad}>
        <IconButton
          icon={isPadVisible ? 'brush' : 'brush-outline'}
          label="Draw a character"
          aria-expanded={isPadVisible}
          fill={isPadVisible ? 'sky' : null}
          disabled={!canSearch}
          onPress={isPadVisible ? closePad : openPad}
        />
      </SearchBar>
      {search.text === '' && hasSpaceForNotices && <TrialNotice />}
      {hasSpaceForNotices && <PackStrip />}
      <Sheet>
        <SheetContent search={search} canSearch={canSearch} />
      </Sheet>
      {isPadVisible && (
        <HandwritingPad
          canBackspace={search.text !== ''}
          onSelect={character => search.replace(search.text + character)}
          onBackspace={() => search.replace(removeLastCharacter(search.text))}
        />
      )}
    </Screen>
  );
};
