import {Hanzi} from '../../../components/index.js';
import {useIsShortWindow} from '../../../theme/useIsShortWindow.js';

const SIZES_BY_LENGTH = [
  {upTo: 2, size: 80},
  {upTo: 4, size: 64},
  {upTo: 8, size: 38},
  {upTo: Infinity, size: 28},
];

/** A card's word, as large as its length allows. */
export const Headword = ({word}) => {
  const scale = useIsShortWindow() ? 0.75 : 1;
  const {size} = SIZES_BY_LENGTH.find(
    ({upTo}) => word.simplified.length <= upTo,
  );
  return (
    <Hanzi
      word={word}
      size={size * scale}
      center
      maxFontSizeMultiplier={1.3}
      testID="card-word"
    />
  );
};
