import {useNavigation} from '@react-navigation/native';
import {renderAsync} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {SessionHeader} from './SessionHeader.js';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
  useNavigation: jest.fn(),
}));

const renderHeader = async ({questionCount, answerCount}) => {
  const navigation = {setOptions: jest.fn()};
  useNavigation.mockReturnValue(navigation);
  const moves = {end: jest.fn()};
  const session = {
    queue: Array(questionCount).fill({}),
    answers: Array(answerCount).fill({}),
    finished: answerCount,
    total: questionCount + answerCount,
  };
  await renderAsync(<SessionHeader session={session} moves={moves} />);
  return {navigation, moves};
};

test.each([
  [1, false],
  [0, true],
])(
  'with %i questions left, gestureEnabled is %s',
  async (questionCount, gestureEnabled) => {
    const {navigation} = await renderHeader({questionCount, answerCount: 1});
    expect(navigation.setOptions).toHaveBeenLastCalledWith({gestureEnabled});
  },
);

if (Platform.OS === 'android') {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  beforeEach(() => addBackListener.mockClear());

  test('the back button ends a session in progress', async () => {
    const {moves} = await renderHeader({questionCount: 1, answerCount: 1});
    const [, handleBackPress] = addBackListener.mock.lastCall;
    handleBackPress();
    expect(moves.end).toHaveBeenCalledTimes(1);
  });

  test('the back button is not intercepted before the first answer', async () => {
    await renderHeader({questionCount: 1, answerCount: 0});
    expect(addBackListener).not.toHaveBeenCalled();
  });
}
