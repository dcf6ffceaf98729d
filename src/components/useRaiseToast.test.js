import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderInStack} from '../../test/jest/renderInStack.js';
import {useToastClearance} from '../store/toast.js';
import {Footer} from './Screen.js';

const TAB_BAR_HEIGHT = 60;
const FOOTER_HEIGHT = 80;

beforeEach(async () => {
  await renderInStack(
    <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>
      <Footer>
        <Text>Action</Text>
      </Footer>
    </BottomTabBarHeightContext>,
  );
  fireEvent(screen.getByText('Action'), 'layout', {
    nativeEvent: {layout: {height: FOOTER_HEIGHT}},
  });
});

test('the toast clearance reaches the top of a Footer above the tab bar', () => {
  expect(useToastClearance.getState().height).toBe(
    TAB_BAR_HEIGHT + FOOTER_HEIGHT,
  );
});

test('the toast clearance resets when the Footer unmounts', async () => {
  await screen.unmountAsync();
  expect(useToastClearance.getState().height).toBe(0);
});
