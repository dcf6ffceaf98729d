import {act, render, screen, within} from '@testing-library/react-native';
import {answerConfirm, confirm} from '../store/confirm.js';
import {AppFrame} from './AppFrame.js';
import {BottomSheet} from './BottomSheet.js';

const createFrame = ({isSheetVisible}) => (
  <AppFrame>
    <BottomSheet visible={isSheetVisible} title="Daily goal" />
  </AppFrame>
);

beforeEach(() => {
  render(createFrame({isSheetVisible: true}));
  act(() => {
    confirm({title: 'Sign out?', message: '', confirmTitle: 'Sign out'});
  });
});

afterEach(() => act(() => answerConfirm(false)));

test('a confirmation renders only inside the open sheet', () => {
  const sheet = within(screen.UNSAFE_getByType(BottomSheet));
  expect(sheet.getByText('Sign out?')).toBeOnTheScreen();
  expect(screen.getAllByText('Sign out?')).toHaveLength(1);
});

test('a confirmation remains after the sheet closes', () => {
  screen.rerender(createFrame({isSheetVisible: false}));
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});
