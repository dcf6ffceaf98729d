import {studyHistory} from '../../dev/seeds/studyHistory.js';
import {
  clickButton,
  createDueCard,
  getButton,
  getCardBack,
  getCardFront,
  getGradeButton,
  getStatValue,
  getTimeDaysAgo,
  getVisibleText,
  gradeCard,
  selectCardOption,
  signInWithRecords,
  startReview,
} from '../e2e/support/review.js';
import {times} from '../support/studyRecords.js';
import {expect, shoot, test} from './fixtures.js';

const scrollToHeading = (page, name) =>
  page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView());

test('a first day', async ({device, page}) => {
  await device.signIn();
  await device.openTab('Me');
  await getVisibleText(page, 'Plant your first words').waitFor();
  await shoot(page, 'me-empty');
  await device.openTab('Review');
  await getButton(page, 'Start review').waitFor();
  await shoot(page, 'review-first-day');

  await startReview(device);
  await shoot(page, 'card-front');
  await clickButton(page, 'Show answer');
  await shoot(page, 'card-back-new');
  await getGradeButton(page, 'Again').click();
  await selectCardOption(page, 'Stop reviewing this');
  for (let remainingCount = 9; remainingCount > 0; remainingCount--) {
    await gradeCard(page, 'Good');
  }
  await shoot(page, 'review-summary');
  await clickButton(page, 'Done');
  await startReview(device);
  await gradeCard(page, 'Good');
  await clickButton(page, 'Done');
  await shoot(page, 'review-nothing-due');
  await clickButton(page, /Stopped words/);
  await shoot(page, 'review-stopped');
  await clickButton(page, 'Back');
  await device.openTab('Me');
  await shoot(page, 'me-first-day');
});

test('a first week', async ({api, device, page}) => {
  const session = await api.login();
  const {words} = await api.get('/dict/study-words?limit=50', session);
  const history = studyHistory({words, dayCount: 5, now: Date.now()});
  await api.post('/sync', history, session);
  await device.signIn({email: session.user.email});
  await device.openTab('Me');
  await expect(getStatValue(page, 'Day streak')).toHaveText('5');
  await shoot(page, 'me-first-week');
  await scrollToHeading(page, 'Strengths and gaps');
  await shoot(page, 'me-first-week-gaps');
});

test('months of history', async ({device, page}) => {
  await device.signIn({login: 'subscriber'});
  await device.openTab('Me');
  await expect(getStatValue(page, 'Day streak')).toHaveText('12');
  await getButton(page, 'Practise listening').waitFor();
  await shoot(page, 'me');
  await scrollToHeading(page, 'Streak');
  await shoot(page, 'me-streak');
  await scrollToHeading(page, 'Most missed');
  await shoot(page, 'me-gaps');
  await clickButton(page, 'All sessions');
  await shoot(page, 'me-sessions');
  await clickButton(page, 'Back');

  await clickButton(page, 'Practise listening');
  await getCardFront(page).waitFor();
  await shoot(page, 'card-listening');
  await clickButton(page, 'Close');
  await clickButton(page, /^Recall/);
  await getCardFront(page).waitFor();
  await shoot(page, 'card-recall');
  await clickButton(page, 'Close');

  await clickButton(page, /Word lists/);
  await expect(getButton(page, /HSK 7–9/)).toContainText('known');
  await shoot(page, 'word-lists');
  await clickButton(page, /^HSK 2/);
  await shoot(page, 'word-list');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await device.openTab('Review');
  await shoot(page, 'review');
});

test('a backlog, then no connection', async ({api, device, page}) => {
  await signInWithRecords(
    {api, device},
    ['躺平', '他妈的'],
    ([slang, sensitive]) => ({
      cards: [
        createDueCard(slang, {due: getTimeDaysAgo(3)}),
        createDueCard(sensitive, {due: getTimeDaysAgo(2)}),
        ...times(110, id => createDueCard({...slang, id})),
      ],
    }),
  );
  await device.openTab('Review');
  await expect(getStatValue(page, 'Due')).toHaveText('112');
  await startReview(device);
  await clickButton(page, 'Show answer');
  await getCardBack(page).getByTestId('card-example').waitFor();
  await shoot(page, 'card-back');
  await clickButton(page, 'Card options');
  await shoot(page, 'card-options');
  await clickButton(page, 'Back to the card');
  await getGradeButton(page, 'Good').click();
  await clickButton(page, 'Show answer');
  await shoot(page, 'card-warning');

  await device.setOffline(true);
  await clickButton(page, 'End session');
  await clickButton(page, 'Done');
  await getVisibleText(page, 'need a connection').waitFor();
  await shoot(page, 'review-halved-offline');
  await clickButton(page, /^New words/);
  await getButton(page, 'Try again').waitFor();
  await shoot(page, 'word-lists-offline');
});
