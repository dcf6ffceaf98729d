import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '../../core/progress/index.js';
import {startTestServer} from '../../test/support/server.js';
import {card, log} from '../../test/support/studyRecords.js';
import {StudySummaries} from './studySummaries.js';

test("a summary counts known words, and a streak by its owner's date", async t => {
  const server = await startTestServer();
  t.after(() => server.close());
  const today = addDays(server.clock.now().toISOString().slice(0, 10), 1);
  server.clock.set(new Date(`${today}T03:00:00Z`));
  const [learner, newcomer] = [await server.signIn(), await server.signIn()];
  const summaryOf = async ({user}) =>
    (await server.app.get(StudySummaries).of([user.id])).get(user.id);

  await learner.post('/sync', {
    utcOffsetMinutes: -480,
    cards: [
      card(1, {intervalDays: 21}),
      card(2, {intervalDays: 20.9}),
      card(3, {intervalDays: 40, deleted: true}),
    ],
    reviewLogs: [-3, -2].map(n => log(`${n}`, {localDate: addDays(today, n)})),
  });
  assert.deepEqual(await summaryOf(learner), {streak: 2, wordsKnown: 1});
  assert.deepEqual(await summaryOf(newcomer), {streak: 0, wordsKnown: 0});

  await learner.get('/sync?since=0&utcOffsetMinutes=480');
  assert.equal((await summaryOf(learner)).streak, 0);
});
