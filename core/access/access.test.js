import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  accessAt,
  advanceTrustedTime,
  annualSavingOf,
  DAY_MS,
  entitlementOf,
  isEntryOpen,
  openEntriesAfter,
} from './index.js';

const START = Date.parse('2027-03-01T09:00:00Z');
const day = days => START + days * DAY_MS;
const iso = days => new Date(day(days)).toISOString();

const TRIAL = {
  status: 'trial',
  expiresAt: iso(7),
  willRenew: false,
  openEntries: [],
};
const RENEWING = {status: 'active', expiresAt: iso(30), willRenew: true};
const CANCELLED = {...RENEWING, willRenew: false};

test('access follows the entitlement through time', () => {
  const cases = [
    [TRIAL, day(0), 'trial', 7, false],
    [TRIAL, day(5) - 1, 'trial', 3, false],
    [TRIAL, day(5), 'trial', 2, true],
    [TRIAL, day(7) - 1, 'trial', 1, true],
    [TRIAL, day(7), 'expired', 0, false],
    [RENEWING, day(29), 'active', 1, false],
    [RENEWING, day(30), 'grace', 0, false],
    [RENEWING, day(37) - 1, 'grace', 0, false],
    [RENEWING, day(37), 'expired', 0, false],
    [CANCELLED, day(30) - 1, 'active', 1, false],
    [CANCELLED, day(30), 'expired', 0, false],
    [{...TRIAL, status: 'expired'}, day(0), 'expired', 0, false],
  ];
  for (const [entitlement, now, phase, daysLeft, isEnding] of cases) {
    const hasAccess = phase !== 'expired';
    assert.deepEqual(accessAt(entitlement, now), {
      hasAccess,
      phase,
      daysLeft,
      isEnding,
    });
  }
});

test('a subscription never takes away access that the account had without it', () => {
  const time = fc.nat(60).map(day);
  const subscription = fc.record({
    plan: fc.constant('monthly'),
    paidUntil: time,
    willRenew: fc.boolean(),
    refunded: fc.boolean(),
    trialCreditMs: fc.nat(7 * DAY_MS),
  });
  fc.assert(
    fc.property(
      time,
      fc.array(subscription, {maxLength: 3}),
      time,
      (trialEndsAt, all, now) => {
        const isOpen = subscriptions =>
          accessAt(entitlementOf({trialEndsAt, subscriptions}, now), now)
            .hasAccess;
        assert.ok(isOpen(all) >= isOpen(all.slice(1)));
        assert.equal(
          isOpen(all),
          isOpen(all.filter(({refunded}) => !refunded)),
        );
      },
    ),
    {seed: 4},
  );
});

const opened = (...pairs) =>
  pairs.map(([entryId, days]) => ({entryId, at: iso(days)}));
const idsAfter = (entitlement, openings) =>
  openEntriesAfter(entitlement, openings)
    .map(({entryId}) => entryId)
    .sort();

test('the three entries last opened before expiry stay open', () => {
  const openings = opened([1, 1], [2, 2], [3, 3], [4, 4], [1, 5], [5, 8]);
  assert.deepEqual(idsAfter(TRIAL, openings), [1, 3, 4]);
  assert.equal(isEntryOpen(openEntriesAfter(TRIAL, openings), 3), true);
  assert.equal(isEntryOpen(openEntriesAfter(TRIAL, openings), 2), false);
});

test('free places go to the first entries opened after expiry', () => {
  assert.equal(isEntryOpen(opened([1, 1], [2, 2]), 9), true);
  assert.deepEqual(
    idsAfter(TRIAL, opened([1, 1], [4, 10], [3, 9], [2, 8])),
    [1, 2, 3],
  );
});

test('a fixed set is not changed by a backdated opening', () => {
  const fixed = {
    ...TRIAL,
    areEntriesFixed: true,
    openEntries: opened([1, 1], [2, 2], [3, 3]),
  };
  assert.deepEqual(idsAfter(fixed, opened([4, 6])), [1, 2, 3]);
});

test('keeping only three openings at each step gives the same set as keeping all', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(6), {maxLength: 14, size: 'max'}), ids => {
      const all = opened(...ids.map((id, index) => [id, index]));
      const kept = all.reduce(
        (three, next) => openEntriesAfter(TRIAL, [...three, next]),
        [],
      );
      assert.deepEqual(idsAfter(TRIAL, kept), idsAfter(TRIAL, all));
    }),
    {seed: 4},
  );
});

test('a clock set back gains nothing, and time goes on from there', () => {
  const deviceTimes = [day(6), day(-100), day(-99)];
  const {time} = deviceTimes.reduce(advanceTrustedTime, {
    time: day(0),
    deviceTime: day(0),
  });
  assert.equal(time, day(7));
  assert.equal(accessAt(TRIAL, time).hasAccess, false);
});

test("a clock that is a year ahead still counts from the server's time", () => {
  const {time} = advanceTrustedTime(
    {time: day(1), deviceTime: day(365)},
    day(366),
  );
  assert.equal(accessAt(TRIAL, time).daysLeft, 5);
});

test('the annual saving is worked out from the prices, and never overstated', () => {
  const saving = (monthly, annual) =>
    annualSavingOf([
      {id: 'monthly', price: monthly},
      {id: 'annual', price: annual},
    ]);
  assert.equal(saving(10, 96), 20);
  assert.equal(saving(7.99, 47.99), 49);
  assert.equal(saving(5, 70), 0);
  assert.equal(annualSavingOf([{id: 'annual', price: 50}]), 0);
});
