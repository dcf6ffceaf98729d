import {useQuery} from '@tanstack/react-query';
import {strFromU8} from 'fflate';
import {useUser} from '../store/session.js';
import {getPhotoBytes} from './api/profile.js';
import {storageOf} from './database/storage.js';

const KEY_PREFIX = 'photo:';

const loadPhotoUri = async (userId, photoUrl) => {
  const storage = storageOf(userId);
  const cachedUri = await storage.get(KEY_PREFIX + photoUrl);
  if (cachedUri) {
    return cachedUri;
  }
  const latin1Text = strFromU8(await getPhotoBytes(photoUrl), true);
  const uri = `data:image/jpeg;base64,${btoa(latin1Text)}`;
  await storage.set(KEY_PREFIX + photoUrl, uri);
  return uri;
};

/**
 * Returns `photoUrl` as a data URI once loaded. Photos are cached in the
 * account's storage, so they show offline and are erased with the account.
 */
export const usePhotoUri = photoUrl => {
  const userId = useUser()?.id;
  const {data} = useQuery({
    queryKey: ['photo', userId, photoUrl],
    queryFn: () => loadPhotoUri(userId, photoUrl),
    enabled: Boolean(userId && photoUrl),
    staleTime: Infinity,
  });
  return data;
};

/** Removes the cached photos of `userId` that are not in `photoUrlsInUse`. */
export const prunePhotoCache = async (userId, photoUrlsInUse) => {
  const storage = storageOf(userId);
  for (const key of (await storage.entries(KEY_PREFIX)).keys()) {
    if (!photoUrlsInUse.includes(key.slice(KEY_PREFIX.length))) {
      await storage.remove(key);
    }
  }
};
