import {createAccountStore} from '../../store/accountStore.js';
import {deviceDatabase} from '../database/index.js';
import {onStudyChange, saveStudy, serverNow} from './index.js';

/** Held in memory, since every result row asks whether its word is starred. */
export const useStarredIds = createAccountStore({ids: new Set()});

/** Fills `useStarredIds` and keeps it true. Gives the function that stops that. */
export const watchStarredIds = async userId => {
  let isWatching = true;
  const load = async () => {
    const row = await deviceDatabase().get(
      'SELECT json_group_array(entryId) AS ids FROM stars WHERE user_id = ? AND deleted = 0',
      [userId],
    );
    if (isWatching) {
      useStarredIds.setState({ids: new Set(JSON.parse(row.ids))});
    }
  };
  const unsubscribe = onStudyChange(
    ({lists}) => lists.includes('stars') && load(),
  );
  await load();
  return () => {
    isWatching = false;
    unsubscribe();
  };
};

/** The phrasebook as `{entryId, createdAt, word}`, newest first. `word` may be null. */
export const readStars = async (connection, userId) => {
  const row = await connection.get(
    `SELECT json_group_array(
       json_object('entryId', entryId, 'createdAt', createdAt, 'word', json(word))
       ORDER BY createdAt DESC, entryId DESC
     ) AS stars
     FROM stars WHERE user_id = ? AND deleted = 0`,
    [userId],
  );
  return JSON.parse(row.stars);
};

/** Stars words so that the phrasebook lists them in the order given. */
export const starWords = async words => {
  const now = serverNow();
  const stars = words.map((word, index) => ({
    entryId: word.id,
    createdAt: new Date(now - index).toISOString(),
    word,
  }));
  await saveStudy({stars});
};

export const unstar = entryId => saveStudy({stars: [{entryId, deleted: true}]});

/** Puts an unstarred word back where it was. */
export const restoreStar = entryId =>
  saveStudy({stars: [{entryId, deleted: false}]});
