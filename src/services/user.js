import {useSession} from '../store/session.js';
import {getUser} from './api/profile.js';
import {updateUser} from './session.js';

export const mergeIntoUser = changes =>
  updateUser({...useSession.getState().user, ...changes});

/** Fetches changes made on other devices. A local update during the request takes precedence. */
export const refreshUser = async () => {
  const userBeforeRequest = useSession.getState().user;
  const user = await getUser();
  if (useSession.getState().user === userBeforeRequest) {
    await updateUser(user);
  }
  return user;
};
