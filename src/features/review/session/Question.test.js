import 'react-native-gesture-handler/jestSetup';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {newCard} from '../../../../core/scheduler/index.js';
import {renderInStack} from '../../../../test/jest/renderInStack.js';
import {HOTPOT} from '../../../../test/support/studyRecords.js';
import {useNetwork} from '../../../services/network.js';
import {Question} from './Question.js';

// Offline with no pack, so the card can only use its own word snapshot.
beforeAll(() => useNetwork.setState({online: false}));
beforeEach(() => jest.useFakeTimers());

const renderQuestion = (word = HOTPOT) => {
  const question = {card: newCard(word, Date.now()), mode: 'reading'};
  return renderInStack(
    <GestureHandlerRootView>
      <Question question={question} moves={{}} />
    </GestureHandlerRootView>,
  );
};

const swipeCard = translationX =>
  act(async () => {
    fireGestureHandler(getByGestureTestId('flip-swipe'), [{translationX}]);
    await jest.advanceTimersByTimeAsync(0);
  });

const revealAnswer = async () => {
  // TapGuard ignores presses for its first 300 ms.
  await act(() => jest.advanceTimersByTimeAsync(300));
  fireEvent.press(screen.getByRole('button', {name: 'Show answer'}));
};

test.each([-120, 120])(
  'a swipe of %i points reveals the answer',
  async translationX => {
    await renderQuestion();
    await swipeCard(translationX);
    expect(screen.getByText('hotpot')).toBeOnTheScreen();
  },
);

test('a swipe below the threshold does not reveal the answer', async () => {
  await renderQuestion();
  await swipeCard(20);
  expect(screen.queryByText('hotpot')).toBeNull();
});

test('each grade button announces its interval', async () => {
  await renderQuestion();
  await revealAnswer();
  for (const name of [
    'Again, 10 minutes',
    'Hard, 1.2 days',
    'Good, 2.5 days',
    'Easy, 3.3 days',
  ]) {
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  }
});

test("a content warning replaces a sensitive word's gloss", async () => {
  await renderQuestion({...HOTPOT, sensitive: true});
  await revealAnswer();
  expect(screen.getByText('Content warning')).toBeOnTheScreen();
  expect(screen.queryByText('hotpot')).toBeNull();
});
