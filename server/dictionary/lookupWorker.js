import {readFileSync} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {openDictionary} from '../../core/dictionary/index.js';
import {packFileName} from '../../core/pack/format.js';
import {connectSync} from '../../core/sql/index.js';

let openPack = null;

/** Returns this thread's dictionary, reopening it when `manifestKey` changes. */
export const loadDictionary = async ({manifestPath, manifestKey}) => {
  if (manifestKey !== openPack?.manifestKey) {
    const {version} = JSON.parse(readFileSync(manifestPath, 'utf8'));
    const packPath = path.join(
      path.dirname(manifestPath),
      packFileName(version),
    );
    const connection = connectSync(new Database(packPath, {readonly: true}));
    // A thread runs one task at a time, so no lookup uses the previous connection.
    await openPack?.connection.close();
    openPack = {
      manifestKey,
      connection,
      dictionary: openDictionary(connection),
    };
  }
  return openPack.dictionary;
};

export const runTask = async ({pack, input: {method, argument}}) => {
  const dictionary = await loadDictionary(pack);
  return dictionary[method](argument);
};
