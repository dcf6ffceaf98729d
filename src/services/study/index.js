import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {now} from '../../config/outside.js';
import {useUser} from '../../store/session.js';
import {deviceDatabase} from '../database/index.js';
import {queryClient} from '../queryClient.js';
import {openStudyStore} from './studyStore.js';

const listeners = new Set();
let store = null;

const refreshQueries = async lists => {
  const filters = {
    queryKey: ['study'],
    predicate: ({meta}) =>
      meta?.lists?.some(list => lists.includes(list)) ?? true,
  };
  // A first read that is still under way may have missed the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
};

const announce = change => {
  refreshQueries(change.lists);
  listeners.forEach(listener => listener(change));
};

export const openStudy = async userId => {
  store = await openStudyStore({
    connection: deviceDatabase(),
    userId,
    clock: {now},
    onChange: announce,
  });
  return store;
};

export const closeStudy = () => {
  store = null;
};

/** The time in milliseconds as the server tells it, which all devices agree on. */
export const serverNow = () => store.serverNow();

/** Saves the open account's `{stars?, cards?, reviewLogs?}`, and stamps `updatedAt`. */
export const saveStudy = async changes => store.save(changes);

/** Calls back with `{lists, pulled}` after each change. Gives the unsubscriber. */
export const onStudyChange = listener => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

/**
 * `read(connection, userId)` as a query that follows local and pulled changes while
 * its screen is in front. The option `lists` names the only lists that it reads.
 */
export const useStudyQuery = (key, read, {lists, ...options} = {}) => {
  const userId = useUser()?.id;
  return useQuery({
    queryKey: ['study', userId, ...key],
    queryFn: () => read(deviceDatabase(), userId),
    meta: {lists},
    staleTime: Infinity,
    subscribed: useIsFocused(),
    ...options,
  });
};
