import {keepPreviousData} from '@tanstack/react-query';
import {useCallback, useEffect, useRef} from 'react';
import {ErrorView, LoadingView, ScrollBody} from '../../../components/index.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';
import {NoMatch} from './NoMatch.js';
import {ResultList} from './ResultList.js';
import {rememberSearch} from './searchHistory.js';

const rememberSuggestion = word => rememberSearch(word.simplified);

export const Results = ({query}) => {
  // Each reply is kept under its own query, so a slow one can't replace a later one.
  const {data, error, refetch} = useDictionaryQuery('search', [query], {
    placeholderData: keepPreviousData,
  });

  // A steady handler spares the old rows a render while the next reply is awaited.
  const latestQuery = useRef(query);
  useEffect(() => {
    latestQuery.current = query;
  }, [query]);
  const handleOpen = useCallback(() => rememberSearch(latestQuery.current), []);

  if (error) {
    return (
      <ScrollBody>
        <ErrorView title="Couldn't search" error={error} onRetry={refetch} />
      </ScrollBody>
    );
  }
  if (!data) {
    return <LoadingView message="Searching…" />;
  }
  return data.results.length > 0 ? (
    <ResultList found={data} onOpen={handleOpen} />
  ) : (
    <NoMatch suggestions={data.suggestions} onOpen={rememberSuggestion} />
  );
};
