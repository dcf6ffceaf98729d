import {useQuery} from '@tanstack/react-query';
import {create} from 'zustand';
import {remoteDictionary} from './api/dictionary.js';

const useSource = create(() => ({local: null, generation: 0}));

/** Switches every lookup to an opened pack, or with null back to the server. */
export const setLocalDictionary = local =>
  useSource.setState(({generation}) => ({local, generation: generation + 1}));

export const getDictionary = () =>
  useSource.getState().local ?? remoteDictionary;

export const useHasPack = () => useSource(state => state.local !== null);

/** A Dictionary call as a query, such as `useDictionaryQuery('entry', [id])`. */
export const useDictionaryQuery = (method, args = [], options = {}) => {
  const generation = useSource(state => state.generation);
  return useQuery({
    queryKey: ['dictionary', generation, method, args],
    queryFn: () => getDictionary()[method](...args),
    staleTime: Infinity,
    gcTime: 60_000,
    structuralSharing: false,
    ...options,
  });
};

/** Returns false once the dictionary is known to have no HSK levels. */
export const useHasHskLevels = () => {
  const {data: words} = useDictionaryQuery('studyWords', [
    {hskLevel: 1, limit: 1},
  ]);
  return words?.length !== 0;
};
