import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {HOUR_MS} from '../../core/access/index.js';
import {startTestServer} from '../../test/support/server.js';

const server = await startTestServer();
after(server.close);

let client;
beforeEach(async () => {
  client = await server.signIn({dailyNewGoal: 15});
});

const patchSettings = async changes =>
  (await client.patch('/me/settings', changes)).body;

test("returns the defaults with onboarding's daily goal", async () => {
  assert.deepEqual((await client.get('/me/settings')).body, {
    contentWarnings: true,
    script: 'simplified',
    autoplay: false,
    dailyNewGoal: 15,
    studyHskLevel: null,
  });
});

test('a patch leaves other settings unchanged', async () => {
  await patchSettings({script: 'traditional'});
  assert.equal((await patchSettings({autoplay: true})).script, 'traditional');
});

test('an older offline change does not overwrite a newer one', async () => {
  await patchSettings({dailyNewGoal: 30});
  const settings = await patchSettings({
    dailyNewGoal: 5,
    ageMs: {dailyNewGoal: HOUR_MS},
  });
  assert.equal(settings.dailyNewGoal, 30);
});

test('studyHskLevel can be reset to null', async () => {
  await patchSettings({studyHskLevel: 3});
  assert.equal(
    (await patchSettings({studyHskLevel: null})).studyHskLevel,
    null,
  );
});

test('GET /me returns the changed daily goal', async () => {
  await patchSettings({dailyNewGoal: 50});
  assert.equal((await client.get('/me')).body.dailyNewGoal, 50);
});

for (const dailyNewGoal of [4, 51]) {
  test(`rejects dailyNewGoal=${dailyNewGoal}`, async () => {
    assert.match((await patchSettings({dailyNewGoal})).message, /from 5 to 50/);
  });
}
