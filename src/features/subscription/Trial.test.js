import {fireEvent, screen} from '@testing-library/react-native';
import {renderInStack} from '../../../test/jest/renderInStack.js';
import {
  createEntitlement,
  moveDeviceClock,
  signInWithEntitlement,
} from '../../../test/jest/subscriptionFixtures.js';
import {TrialChip, TrialNotice} from './Trial.js';

beforeEach(() =>
  signInWithEntitlement(createEntitlement({status: 'trial', daysLeft: 7})),
);

test.each([
  [0, '7 days left'],
  [6.5, '1 day left'],
])('after %d days the chip shows "%s"', async (dayOffset, expectedText) => {
  await renderInStack(<TrialChip />);
  await moveDeviceClock(dayOffset);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the notice appears two days before expiry', async () => {
  await renderInStack(<TrialNotice />);
  await moveDeviceClock(4.99);
  expect(screen.queryByText(/Your trial ends/)).toBeNull();
  await moveDeviceClock(5);
  expect(screen.getByText('Your trial ends in 2 days')).toBeOnTheScreen();
});

test('a dismissed notice stays hidden', async () => {
  await renderInStack(<TrialNotice />);
  await moveDeviceClock(5);
  fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));
  await moveDeviceClock(6);
  expect(screen.queryByText(/Your trial ends/)).toBeNull();
});
