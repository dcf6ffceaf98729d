import {useScript} from '../../store/settings.js';
import {Text} from '../Text.js';

const DISPLAY_FONT_SIZE = 40;

// At 200%, a display-size word would wrap after every character.
const getMaxFontScale = size => (size >= DISPLAY_FONT_SIZE ? 1.3 : 2);

/** A word or sentence in the learner's script. */
export const Hanzi = ({word, size = 26, style, ...props}) => (
  <Text
    chinese
    lang="zh"
    accessibilityLanguage="zh"
    maxFontSizeMultiplier={getMaxFontScale(size)}
    style={[{fontSize: size, lineHeight: Math.round(size * 1.35)}, style]}
    {...props}>
    {word[useScript()]}
  </Text>
);
