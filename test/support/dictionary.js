import Database from 'better-sqlite3';
import {openDictionary} from '../../core/dictionary/index.js';
import {connectSync} from '../../core/sql/index.js';
import {buildTestPack} from './pack.js';

/** Opens the shared test pack read-only through the real dictionary. */
export const openTestDictionary = async () => {
  const {file} = await buildTestPack();
  return openDictionary(connectSync(new Database(file, {readonly: true})));
};
