import {now} from '../../../config/outside.js';
import {createAccountStore} from '../../../store/accountStore.js';
import {showToast} from '../../../store/toast.js';

const KEPT = 50;

export const useSearchHistory = createAccountStore(
  {searches: []},
  {name: 'searchHistory'},
);

const spellingOf = ({query}) => query.toLowerCase();

const keep = searches =>
  useSearchHistory.setState({
    searches: searches
      .filter(
        (search, index) =>
          searches.map(spellingOf).indexOf(spellingOf(search)) === index,
      )
      .slice(0, KEPT),
  });

export const rememberSearch = text => {
  const query = text.trim().replace(/\s+/g, ' ');
  if (query) {
    const at = new Date(now()).toISOString();
    keep([{query, at}, ...useSearchHistory.getState().searches]);
  }
};

export const clearSearchHistory = () => {
  const cleared = useSearchHistory.getState().searches;
  keep([]);
  showToast('Recent searches cleared', {
    title: 'Undo',
    onPress: () => keep([...useSearchHistory.getState().searches, ...cleared]),
  });
};
