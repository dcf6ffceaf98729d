import {statSync} from 'node:fs';
import path from 'node:path';
import {Dependencies, Injectable} from '@nestjs/common';
import {Piscina} from 'piscina';
import {MANIFEST_FILE} from '../../core/pack/format.js';
import {ApiError, SETTINGS} from '../common/index.js';

const LOOKUP_WORKER_URL = new URL('lookupWorker.js', import.meta.url);

// Camera layout, or one user's lookups, can occupy only one of them.
const MAX_THREAD_COUNT = 2;

const createNoPackError = () =>
  new ApiError(
    503,
    'no_pack',
    'The dictionary is not ready yet. Try again in a few minutes.',
  );

/**
 * The Dictionary interface on the pack that the manifest currently names. SQLite
 * calls are synchronous, so they run on worker threads.
 */
@Injectable()
@Dependencies(SETTINGS)
export class DictionaryService {
  constructor({packDir}) {
    this.packDir = packDir;
    // No 'error' listener: a worker that cannot load must stop the process, or
    // its queued lookups would never settle.
    this.pool = new Piscina({
      filename: LOOKUP_WORKER_URL.href,
      name: 'runTask',
      minThreads: 1,
      maxThreads: MAX_THREAD_COUNT,
      idleTimeout: Infinity,
      // The workers use no decorators, so they skip the server's loader.
      execArgv: [],
    });
  }

  info() {
    return this.runLookup('info');
  }

  search(query) {
    return this.runLookup('search', query);
  }

  entry(id) {
    return this.runLookup('entry', id);
  }

  words(ids) {
    return this.runLookup('words', ids);
  }

  annotate(texts) {
    return this.runLookup('annotate', texts);
  }

  match(headwords) {
    return this.runLookup('match', headwords);
  }

  studyWords(options) {
    return this.runLookup('studyWords', options);
  }

  hskWords(level) {
    return this.runLookup('hskWords', level);
  }

  getCharacter(character) {
    return this.runLookup('getCharacter', character);
  }

  recognizeDrawing(strokes) {
    return this.runLookup('recognizeDrawing', strokes);
  }

  audio(audioKey) {
    return this.runLookup('audio', audioKey);
  }

  runLookup(method, argument) {
    return this.runTask(LOOKUP_WORKER_URL, {method, argument});
  }

  /** Calls `runTask({pack, input})` of the module at `workerUrl` on a worker thread. */
  async runTask(workerUrl, input) {
    const manifestPath = path.join(this.packDir, MANIFEST_FILE);
    const stats = statSync(manifestPath, {throwIfNoEntry: false});
    if (!stats) {
      throw createNoPackError();
    }
    const pack = {manifestPath, manifestKey: `${stats.ino}:${stats.mtimeMs}`};
    return this.pool.run({pack, input}, {filename: workerUrl.href});
  }

  onApplicationShutdown() {
    return this.pool.close();
  }
}
