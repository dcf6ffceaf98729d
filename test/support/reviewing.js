import {expect} from '@playwright/test';
import {DAY_MS} from '../../core/access/index.js';
import {card} from './studyRecords.js';

export const button = (page, name) =>
  page.getByRole('button', {name, exact: typeof name === 'string'});

const shown = locator => locator.filter({visible: true});

export const text = (page, content) => shown(page.getByText(content));

/** The figure on a coloured tile of Review, the summary or Me. */
export const stat = (page, title) =>
  page
    .getByTestId(`stat ${title}`)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .getByTestId('stat-value');

export const front = page => page.getByTestId('card-front');
export const back = page => page.getByTestId('card-back');

export const gradeButton = (page, grade) =>
  button(page, new RegExp(`^${grade}, `));

export const answer = async (page, grade) => {
  await button(page, 'Show answer').click();
  await gradeButton(page, grade).click();
};

export const chooseOption = async (page, title) => {
  await button(page, 'Card options').click();
  await button(page.getByRole('dialog'), new RegExp(title)).click();
};

export const startReview = async device => {
  await device.openTab('Review');
  await button(device.page, 'Start review').click();
  await expect(front(device.page)).toBeVisible();
};

export const daysAgo = days =>
  new Date(Date.now() - days * DAY_MS).toISOString();

/** A card that is due, and too young to be asked other than by reading. */
export const dueCard = (word, changes) =>
  card(word.id, {word, intervalDays: 4, due: daysAgo(1), ...changes});

/**
 * Signs in a learner with a daily goal of 5, whose account already holds what
 * `recordsOf` makes of the dictionary's words for `headwords`.
 */
export const signInWith = async ({api, device}, headwords, recordsOf) => {
  const session = await api.login({dailyNewGoal: 5});
  const {matches} = await api.post('/dict/match', {headwords}, session);
  const records = recordsOf(matches.map(([word]) => word));
  expect((await api.post('/sync', records, session)).refused).toEqual([]);
  await device.signIn({email: session.user.email});
  return session;
};
