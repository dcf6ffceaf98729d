import {mkdirSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {PACK_FORMAT_VERSION} from '../core/pack/format.js';
import {encodeAudio, writeClips} from './audio/index.js';
import {CHARACTER_CREDITS, readCharacterNotices} from './characters/credits.js';
import {writeCharacters} from './characters/index.js';
import {compileEntries, linkExamples} from './compile.js';
import {writeSearchIndex} from './search-index/index.js';
import {sha256} from './sha256.js';
import {creditsFor} from './sources/credits.js';
import {publishPack} from './write/publish.js';
import {writeMeta, writeTables} from './write/tables.js';

const populateDatabase = async (
  database,
  {sources, voice, cacheDirectory, log, signal},
) => {
  log('Merging words');
  const compiled = compileEntries(sources);
  // Worker threads encode concurrently. The empty handler defers a rejection to the await below.
  const clips = encodeAudio({entries: compiled, voice, cacheDirectory, signal});
  clips.catch(() => {});

  log('Linking examples');
  const {entries, sentences} = linkExamples(compiled, sources);
  writeTables(database, {entries, sentences});

  log(`Indexing ${entries.length.toLocaleString('en')} entries`);
  await writeSearchIndex(database, {
    entries,
    sentences,
    supplements: sources.supplements,
  });

  log('Writing strokes');
  writeCharacters(database, {entries});

  log('Encoding audio');
  writeClips(database, await clips);

  writeMeta(database, {
    formatVersion: PACK_FORMAT_VERSION,
    entries: entries.length,
    credits: [
      ...creditsFor(sources.creditIds),
      ...voice.credits,
      ...CHARACTER_CREDITS,
    ],
    notices: {...sources.notices, ...readCharacterNotices()},
  });
};

/**
 * Builds a pack and makes it the current one of `directory`. Nothing depends on
 * the time or the machine, and the version is taken from the contents.
 */
export const buildPack = async ({directory, log = () => {}, ...inputs}) => {
  mkdirSync(directory, {recursive: true});
  const workspace = mkdtempSync(path.join(directory, '.building-'));
  const file = path.join(workspace, 'pack');
  const database = new Database(file);
  const controller = new AbortController();
  try {
    database.pragma('journal_mode = MEMORY');
    await populateDatabase(database, {
      ...inputs,
      log,
      signal: controller.signal,
    });
    database.exec('VACUUM');
    const version = `${inputs.sources.cedict.date}-${sha256(readFileSync(file)).slice(0, 10)}`;
    writeMeta(database, {version});
    database.close();
    return publishPack(file, {directory, version});
  } finally {
    // After a failure, the audio workers would keep the process alive for minutes.
    controller.abort();
    database.close();
    rmSync(workspace, {recursive: true, force: true});
  }
};
