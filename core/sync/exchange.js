import {measureSkew} from './merge.js';
import {emptyLists} from './records.js';

const PUSH_SIZE = 500;

// A 400 counts only when it is our server's: a captive portal's has no `code`.
const blamesTheBody = error =>
  error.status === 413 || (error.status === 400 && Boolean(error.code));

const pushBatch = async (parts, batch) => {
  const {store, api, utcOffsetMinutes} = parts;
  const lists = emptyLists();
  const places = batch.map(
    ({list, record}) => `${list} ${lists[list].push(record) - 1}`,
  );
  let reasons;
  try {
    const {refused} = await api.push({...lists, utcOffsetMinutes});
    reasons = new Map(
      refused.map(({list, index, message}) => [`${list} ${index}`, message]),
    );
  } catch (error) {
    if (!blamesTheBody(error)) {
      throw error;
    }
    // Halving finds the one row at fault, or a size that a proxy lets through.
    if (batch.length > 1) {
      const half = Math.ceil(batch.length / 2);
      await pushBatch(parts, batch.slice(0, half));
      await pushBatch(parts, batch.slice(half));
      return;
    }
    reasons = new Map([[places[0], error.message]]);
  }
  await store.queue.settle(
    batch.map(({position}, index) => ({
      position,
      refusal: reasons.get(places[index]),
    })),
  );
};

/** Sends all that waits. A row leaves the queue only once the server has answered for it. */
const pushChanges = async parts => {
  for (;;) {
    const batch = await parts.store.queue.next(PUSH_SIZE);
    if (batch.length === 0) {
      return;
    }
    await pushBatch(parts, batch);
  }
};

/** Fetches every page after the store's cursor. */
const pullChanges = async ({store, api, clock, utcOffsetMinutes}) => {
  for (let hasMore = true; hasMore;) {
    const {cursor, skewMs} = store.syncState();
    const sentAt = clock.now();
    const page = await api.pull({since: cursor, utcOffsetMinutes});
    const serverTime = Date.parse(page.serverTime);
    if (Number.isNaN(serverTime)) {
      throw new Error("The reply was not Cidou's. Check your connection.");
    }
    await store.applyPage(
      page,
      measureSkew(skewMs, {sentAt, serverTime, receivedAt: clock.now()}),
    );
    hasMore = page.hasMore;
  }
};

/**
 * One sync of `{store, api, clock, utcOffsetMinutes}`. The pull comes first since
 * it tells the time, which lets the store correct a wrong clock's stamps unsent.
 */
export const exchange = async parts => {
  try {
    await pullChanges(parts);
  } catch (error) {
    // A page that can't be read or saved is no reason to hold reviews back.
    if (!error.isNetwork) {
      await pushChanges(parts);
    }
    throw error;
  }
  await pushChanges(parts);
};
