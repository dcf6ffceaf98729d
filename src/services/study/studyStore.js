import {snapshotOf, STAMPED_LISTS} from '../../../core/sync/index.js';
import {adoptDays, appendLogs} from './logs.js';
import {enqueue, enqueueEverything, queueOf} from './queue.js';
import {writeRecords} from './rows.js';
import {adoptVersions, clampUnsent, stampVersions} from './versions.js';

const NEVER_SYNCED = {cursor: '0', skewMs: 0, syncedAt: null};

const listsWithNews = counts =>
  Object.keys(counts).filter(list => counts[list] > 0);

/**
 * One account's study records on this device. `onChange({lists, pulled})` is
 * called after each transaction that changed something.
 */
export const openStudyStore = async ({
  connection,
  userId,
  clock,
  onChange = () => {},
}) => {
  let state =
    (await connection.get(
      'SELECT cursor, skewMs, syncedAt FROM sync_state WHERE user_id = ?',
      [userId],
    )) ?? NEVER_SYNCED;
  let unannouncedLogs = 0;

  const announce = (counts, pulled) => {
    const lists = listsWithNews(counts);
    if (lists.length > 0) {
      onChange({lists, pulled});
    }
  };

  const serverNow = () => clock.now() + state.skewMs;

  /** Saves `{stars?, cards?, reviewLogs?}` with their queue rows, or nothing. */
  const save = async changes => {
    const counts = {};
    await connection.transaction(async tx => {
      const records = {reviewLogs: changes.reviewLogs ?? []};
      for (const list of STAMPED_LISTS.filter(each => changes[each]?.length)) {
        const now = serverNow();
        records[list] = await stampVersions(
          tx,
          userId,
          list,
          changes[list],
          now,
        );
        counts[list] = await writeRecords(tx, userId, list, records[list]);
      }
      counts.reviewLogs = await appendLogs(tx, userId, records.reviewLogs);
      await enqueue(tx, userId, records);
    });
    announce(counts, false);
  };

  /** Saves a pulled page with its cursor, or nothing. */
  const applyPage = async (page, skewMs) => {
    const counts = {};
    const cursor = String(page.cursor);
    const syncedAt = page.hasMore ? state.syncedAt : clock.now();
    await connection.transaction(async tx => {
      // A server restored from a backup has forgotten what only devices now hold.
      if (page.rewound) {
        await enqueueEverything(tx, userId);
      }
      for (const list of STAMPED_LISTS) {
        await clampUnsent(tx, userId, list, clock.now() + skewMs);
        counts[list] = await adoptVersions(tx, userId, list, page[list]);
      }
      unannouncedLogs += await appendLogs(tx, userId, page.reviewLogs);
      counts.studyDays = await adoptDays(tx, userId, page.studyDays);
      await tx.run('REPLACE INTO sync_state VALUES (?, ?, ?, ?)', [
        userId,
        cursor,
        skewMs,
        syncedAt,
      ]);
      // A save that waits behind this transaction must already have the new skew.
      state = {...state, skewMs};
    });
    state = {cursor, skewMs, syncedAt};
    // Screens would otherwise read everything again for each page of a long history.
    if (!page.hasMore) {
      counts.reviewLogs = unannouncedLogs;
      unannouncedLogs = 0;
    }
    announce(counts, true);
  };

  /** The ids of stars and cards that came with no word. */
  const idsWithoutWord = async () => {
    const rows = await connection.all(
      STAMPED_LISTS.map(
        list => `SELECT entryId FROM ${list} INDEXED BY ${list}_without_word
                 WHERE user_id = ? AND word IS NULL AND NOT deleted`,
      ).join(' UNION '),
      STAMPED_LISTS.map(() => userId),
    );
    return rows.map(row => row.entryId);
  };

  /** Gives them their words. That is no change of the learner's, so it is not sent. */
  const fillWords = async words => {
    const counts = {};
    for (const list of STAMPED_LISTS) {
      const {changes} = await connection.run(
        `UPDATE ${list} SET word = found.value FROM json_each(?) AS found
         WHERE user_id = ? AND entryId = found.value ->> 'id' AND word IS NULL`,
        [JSON.stringify(words.map(snapshotOf)), userId],
      );
      counts[list] = changes;
    }
    announce(counts, true);
  };

  return {
    save,
    serverNow,
    applyPage,
    idsWithoutWord,
    fillWords,
    syncState: () => state,
    queue: queueOf(connection, userId),
  };
};
