import {useScript} from '../../store/settings.js';
import {Text} from '../Text.js';

/** A word or sentence in the learner's script. */
export const Hanzi = ({word, size = 26, style, ...props}) => (
  <Text
    chinese
    lang="zh"
    accessibilityLanguage="zh"
    style={[{fontSize: size, lineHeight: Math.round(size * 1.35)}, style]}
    {...props}>
    {word[useScript()]}
  </Text>
);
