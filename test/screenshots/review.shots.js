import {
  answer,
  back,
  button,
  chooseOption,
  daysAgo,
  dueCard,
  front,
  gradeButton,
  signInWith,
  startReview,
  stat,
  text,
} from '../support/reviewing.js';
import {times} from '../support/studyRecords.js';
import {expect, shoot, test} from './fixtures.js';

const scrollTo = (page, name) =>
  page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView());

test('a first day', async ({device, page}) => {
  await device.signIn({dailyNewGoal: 5});
  await device.openTab('Me');
  await text(page, 'Plant your first words').waitFor();
  await shoot(page, 'me-empty');
  await device.openTab('Review');
  await button(page, 'Start review').waitFor();
  await shoot(page, 'review-first-day');

  await startReview(device);
  await shoot(page, 'card-front');
  await button(page, 'Show answer').click();
  await shoot(page, 'card-back-new');
  await gradeButton(page, 'Again').click();
  await chooseOption(page, 'Stop reviewing this');
  for (const grade of ['Good', 'Easy', 'Good', 'Good']) {
    await answer(page, grade);
  }
  await shoot(page, 'review-summary');
  await button(page, 'Done').click();
  await startReview(device);
  await answer(page, 'Good');
  await button(page, 'Done').click();
  await shoot(page, 'review-nothing-due');
  await button(page, /Stopped words/).click();
  await shoot(page, 'review-stopped');
  await button(page, 'Back').click();
  await device.openTab('Me');
  await shoot(page, 'me-first-day');
});

test('months of history', async ({device, page}) => {
  await device.signIn({login: 'subscriber'});
  await device.openTab('Me');
  await expect(stat(page, 'Day streak')).toHaveText('12');
  await button(page, 'Practise listening').waitFor();
  await shoot(page, 'me');
  await scrollTo(page, 'Streak');
  await shoot(page, 'me-streak');
  await scrollTo(page, 'Most missed');
  await shoot(page, 'me-gaps');
  await button(page, 'All sessions').click();
  await shoot(page, 'me-sessions');
  await button(page, 'Back').click();

  await button(page, 'Practise listening').click();
  await front(page).waitFor();
  await shoot(page, 'card-listening');
  await button(page, 'Close').click();
  await button(page, /^Recall/).click();
  await front(page).waitFor();
  await shoot(page, 'card-recall');
  await button(page, 'Close').click();

  await button(page, /Word lists/).click();
  await expect(button(page, /HSK 7–9/)).toContainText('known');
  await shoot(page, 'word-lists');
  await button(page, /^HSK 2/).click();
  await shoot(page, 'word-list');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await device.openTab('Review');
  await shoot(page, 'review');
});

test('a backlog, then no connection', async ({api, device, page}) => {
  await signInWith({api, device}, ['躺平', '他妈的'], ([slang, rude]) => ({
    cards: [
      dueCard(slang, {due: daysAgo(3)}),
      dueCard(rude, {due: daysAgo(2)}),
      ...times(110, id => dueCard({...slang, id})),
    ],
  }));
  await device.openTab('Review');
  await expect(stat(page, 'Due')).toHaveText('112');
  await startReview(device);
  await button(page, 'Show answer').click();
  await back(page).getByTestId('card-example').waitFor();
  await shoot(page, 'card-back');
  await button(page, 'Card options').click();
  await shoot(page, 'card-options');
  await button(page, 'Back to the card').click();
  await gradeButton(page, 'Good').click();
  await button(page, 'Show answer').click();
  await shoot(page, 'card-warning');

  await device.setOffline(true);
  await button(page, 'End session').click();
  await button(page, 'Done').click();
  await text(page, 'need a connection').waitFor();
  await shoot(page, 'review-halved-offline');
  await button(page, /^New words/).click();
  await button(page, 'Try again').waitFor();
  await shoot(page, 'word-lists-offline');
});
