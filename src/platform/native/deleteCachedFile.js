import {File, Paths} from 'expo-file-system';

/** Deletes `uri` if it is in the app's cache directory, so never a user's original. */
export const deleteCachedFile = uri => {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
};
