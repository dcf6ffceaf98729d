import {useQuery} from '@tanstack/react-query';
import {useUser} from '../store/session.js';
import {refreshUser} from './user.js';

/** Returns the stored user immediately, and refreshes it from the server on mount. */
export const useRefreshedUser = () => {
  useQuery({queryKey: ['user'], queryFn: refreshUser});
  return useUser();
};
