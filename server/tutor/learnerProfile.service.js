import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {DictionaryService} from '../dictionary/dictionary.service.js';
import {SettingsService} from '../settings/settings.service.js';
import {ignoreMissingPack} from './references.js';

const SELECT_MOST_MISSED_CARDS = `
  SELECT entry_id FROM cards
  WHERE user_id = $1 AND lapses > 0 AND NOT deleted AND NOT suspended
  ORDER BY lapses DESC, updated_at DESC
  LIMIT 8`;

@Injectable()
@Dependencies(DataSource, DictionaryService, SettingsService)
export class LearnerProfileService {
  constructor(database, dictionary, settings) {
    this.database = database;
    this.dictionary = dictionary;
    this.settings = settings;
  }

  /** Returns all that the prompt states about `user`. */
  async getProfile(user, requestedScript) {
    const script =
      requestedScript ?? (await this.settings.readSettings(user.id)).script;
    const cards = await this.database.query(SELECT_MOST_MISSED_CARDS, [
      user.id,
    ]);
    const entryIds = cards.map(card => Number(card.entry_id));
    const words = await this.dictionary
      .words(entryIds)
      .catch(ignoreMissingPack);
    const missedWords = words?.filter(word => !word.sensitive) ?? [];
    return {level: user.level, script, missedWords};
  }
}
