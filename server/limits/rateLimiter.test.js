import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {HOUR_MS} from '../../core/access/index.js';
import {startTestServer} from '../../test/support/server.js';
import {RateLimiter} from './rateLimiter.js';

const LIMIT = {name: 'test', max: 3, windowMs: HOUR_MS, message: 'Enough.'};

let server;
let limiter;
before(async () => {
  server = await startTestServer();
  limiter = server.app.get(RateLimiter);
});
after(() => server.close());

const allowedOf = async (tries, subject) => {
  const results = await Promise.allSettled(
    Array.from({length: tries}, () => limiter.consume(LIMIT, subject)),
  );
  return results.filter(({status}) => status === 'fulfilled').length;
};

test('a limit holds under parallel use until its window ends', async () => {
  assert.equal(await allowedOf(30, 'parallel'), 3);
  assert.equal(await allowedOf(1, 'someone else'), 1);
  server.clock.set((await limiter.peek(LIMIT, 'parallel')).resetsAt);
  assert.deepEqual(await limiter.peek(LIMIT, 'parallel'), {
    remaining: 3,
    resetsAt: null,
  });
  assert.equal(await allowedOf(30, 'parallel'), 3);
});

test('a refund gives back one use, and never more than were made', async () => {
  await allowedOf(3, 'refunds');
  await limiter.refund(LIMIT, 'refunds');
  assert.equal(await allowedOf(5, 'refunds'), 1);
  for (let index = 0; index < 9; index += 1)
    await limiter.refund(LIMIT, 'refunds');
  assert.equal(await allowedOf(9, 'refunds'), 3);
});

test('when one of several limits refuses, none is counted', async () => {
  await allowedOf(3, 'full');
  await assert.rejects(
    limiter.consumeAll([
      [LIMIT, 'empty'],
      [LIMIT, 'full'],
    ]),
    {status: 429, message: 'Enough.'},
  );
  assert.equal((await limiter.peek(LIMIT, 'empty')).remaining, 3);
});
