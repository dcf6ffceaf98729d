import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {Dependencies, Injectable} from '@nestjs/common';
import Database from 'better-sqlite3';
import {openDictionary} from '../../core/dictionary/index.js';
import {MANIFEST_FILE, packFileName} from '../../core/pack/format.js';
import {connectSync} from '../../core/sql/index.js';
import {ApiError, SETTINGS} from '../common/index.js';

const noPack = () =>
  new ApiError(
    503,
    'no_pack',
    'The dictionary is not ready yet. Try again in a few minutes.',
  );

/** The Dictionary interface on whichever pack the manifest names at the moment. */
@Injectable()
@Dependencies(SETTINGS)
export class DictionaryService {
  constructor({packDir}) {
    this.packDir = packDir;
    this.opened = null;
  }

  async info() {
    return this.current().info();
  }

  async search(query) {
    return this.current().search(query);
  }

  async entry(id) {
    return this.current().entry(id);
  }

  async words(ids) {
    return this.current().words(ids);
  }

  async annotate(texts) {
    return this.current().annotate(texts);
  }

  async match(headwords) {
    return this.current().match(headwords);
  }

  async studyWords(options) {
    return this.current().studyWords(options);
  }

  async hskWords(level) {
    return this.current().hskWords(level);
  }

  async getCharacter(character) {
    return this.current().getCharacter(character);
  }

  async recognizeDrawing(strokes) {
    return this.current().recognizeDrawing(strokes);
  }

  async audio(audioKey) {
    return this.current().audio(audioKey);
  }

  current() {
    const manifestFile = path.join(this.packDir, MANIFEST_FILE);
    const manifest = statSync(manifestFile, {throwIfNoEntry: false});
    if (!manifest) {
      throw noPack();
    }
    const stamp = `${manifest.ino}:${manifest.mtimeMs}`;
    if (stamp !== this.opened?.stamp) {
      const {version} = JSON.parse(readFileSync(manifestFile, 'utf8'));
      const file = path.join(this.packDir, packFileName(version));
      const connection = connectSync(new Database(file, {readonly: true}));
      const previous = this.opened;
      this.opened = {stamp, connection, dictionary: openDictionary(connection)};
      // A lookup never waits for I/O, so those under way end within this turn.
      setImmediate(() => previous?.connection.close());
    }
    return this.opened.dictionary;
  }

  async onApplicationShutdown() {
    await this.opened?.connection.close();
  }
}
