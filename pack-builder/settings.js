import path from 'node:path';

const DATA = path.join(import.meta.dirname, '..', '.data');

/** The builder's folders, from the environment. */
export const readFolders = (env = process.env) => ({
  sourcesDirectory: path.resolve(
    env.CIDOU_SOURCES || path.join(DATA, 'sources'),
  ),
  packDirectory: path.resolve(env.CIDOU_PACK_DIR || path.join(DATA, 'packs')),
  cacheDirectory: path.join(DATA, 'cache'),
});
