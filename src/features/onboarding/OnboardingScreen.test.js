import {fireEvent, screen} from '@testing-library/react-native';
import {renderInStack} from '../../../test/jest/renderInStack.js';
import {
  createEntitlement,
  signInWithEntitlement,
} from '../../../test/jest/subscriptionFixtures.js';
import {OnboardingScreen} from './OnboardingScreen.js';

const NOT_STARTED = createEntitlement({status: 'expired', daysLeft: 0});

const getButton = name => screen.getByRole('button', {name});

const renderGoalStep = async entitlement => {
  await signInWithEntitlement(entitlement);
  await renderInStack(<OnboardingScreen />);
  fireEvent.press(getButton('Continue'));
};

test('the daily goal cannot go below 5', async () => {
  await renderGoalStep(NOT_STARTED);
  fireEvent.press(screen.getByText('Gentle'));
  expect(getButton('Fewer words')).toBeDisabled();
});

test('a user who registers again is not offered a second trial', async () => {
  await renderGoalStep({...NOT_STARTED, hadTrialBefore: true});
  expect(screen.getByText(/with an earlier account/)).toBeOnTheScreen();
  expect(screen.queryByText('Start 7-day free trial')).toBeNull();
});
