import {File, Paths} from 'expo-file-system';

/**
 * Returns the current URI of the cache file saved as `savedUri`, or null if it was
 * purged. On iOS the absolute path of the cache directory can change with an app update.
 */
export const findCachedFile = savedUri => {
  // A directory URI ends with a slash.
  const directoryName = Paths.cache.uri.split('/').at(-2);
  const relativePath = savedUri.split(`/${directoryName}/`).at(-1);
  const file = new File(Paths.cache.uri + relativePath);
  return file.exists ? file.uri : null;
};
