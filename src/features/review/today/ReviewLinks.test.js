import {screen} from '@testing-library/react-native';
import {renderInStack} from '../../../../test/jest/renderInStack.js';
import {setLocalDictionary} from '../../../services/dictionary.js';
import {ReviewLinks} from './ReviewLinks.js';

jest.mock('../useStoppedCards.js', () => ({
  useStoppedCards: () => ({data: []}),
}));
// Dictionary queries set a gcTime whose timer would keep Jest running.
jest.useFakeTimers();

test('links to the Dictionary tab when the pack has no HSK levels', async () => {
  setLocalDictionary({studyWords: async () => []});
  await renderInStack(<ReviewLinks starCount={0} />);
  expect(await screen.findByText('Choose your next words')).toBeOnTheScreen();
});
