import {expect} from '@playwright/test';
import {DAY_MS} from '../../../core/access/index.js';
import {card} from '../../support/studyRecords.js';

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const clickButton = (scope, name) => getButton(scope, name).click();

export const getVisibleText = (page, text) =>
  page.getByText(text).filter({visible: true});

/** The value of a stat tile on the focused screen. */
export const getStatValue = (page, title) =>
  page
    .getByTestId(`stat ${title}`)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .getByTestId('stat-value');

export const getCardFront = page => page.getByTestId('card-front');

export const getCardBack = page => page.getByTestId('card-back');

export const getGradeButton = (page, grade) =>
  getButton(page, new RegExp(`^${grade}, `));

export const gradeCard = async (page, grade) => {
  await clickButton(page, 'Show answer');
  await getGradeButton(page, grade).click();
};

export const selectCardOption = async (page, title) => {
  await clickButton(page, 'Card options');
  await clickButton(page.getByRole('dialog'), new RegExp(title));
};

export const startReview = async device => {
  await device.openTab('Review');
  await clickButton(device.page, 'Start review');
  await expect(getCardFront(device.page)).toBeVisible();
};

/** Drags `distance` pixels to the left from the centre of `locator`. */
export const swipeLeft = async (locator, distance = 170) => {
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  const {mouse} = locator.page();
  await mouse.down();
  await mouse.move(x + width / 2 - distance, y + height / 2, {steps: 12});
  await mouse.up();
};

export const getTimeDaysAgo = dayCount =>
  new Date(Date.now() - dayCount * DAY_MS).toISOString();

/** A due card whose interval is short enough to always use reading mode. */
export const createDueCard = (word, overrides) =>
  card(word.id, {word, intervalDays: 4, due: getTimeDaysAgo(1), ...overrides});

/**
 * Signs in a new user with dailyNewGoal=5. `createRecords` receives the entries
 * for `headwords` and returns the `POST /sync` body that seeds the account.
 */
export const signInWithRecords = async (
  {api, device},
  headwords,
  createRecords,
) => {
  const session = await api.login({dailyNewGoal: 5});
  const {matches} = await api.post('/dict/match', {headwords}, session);
  const records = createRecords(matches.map(([word]) => word));
  expect((await api.post('/sync', records, session)).refused).toEqual([]);
  await device.signIn({email: session.user.email});
  return session;
};

/** Polls one list of `GET /sync`. Logs in again: a clock change can expire the token. */
export const pollServerRecords = (api, {user}, listName) =>
  expect.poll(async () => {
    const session = await api.login({email: user.email});
    const response = await api.get('/sync?since=0', session);
    return response[listName];
  });
