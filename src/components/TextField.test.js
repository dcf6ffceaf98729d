import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {TextField} from './TextField.js';

test('an error is announced to the screen reader', () => {
  render(<TextField label="Name" error="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name.',
  );
});
