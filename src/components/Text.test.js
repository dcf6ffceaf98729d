import {render, screen} from '@testing-library/react-native';
import {fonts} from '../theme/index.js';
import {Text} from './Text.js';

test('hanzi and ü tones within interface text get the Chinese font', () => {
  render(<Text>Say 绿色 as lǜsè</Text>);
  expect(screen.getByText('Say 绿色 as lǜsè')).toHaveStyle({
    fontFamily: fonts.regular,
  });
  expect(screen.getByText('绿色')).toHaveStyle({fontFamily: fonts.chinese});
  expect(screen.getByText('lǜsè')).toHaveStyle({fontFamily: fonts.chinese});
});
