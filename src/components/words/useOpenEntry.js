import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Gives `openEntry(id, word?)`. The word is shown until, or unless, its entry loads. */
export const useOpenEntry = () => {
  const navigation = useNavigation();
  return useCallback(
    (id, word) => navigation.dispatch(StackActions.push('Entry', {id, word})),
    [navigation],
  );
};
