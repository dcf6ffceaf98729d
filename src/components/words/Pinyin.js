import {Text as NativeText} from 'react-native';
import {toneSpans} from '../../../core/pinyin/index.js';
import {useColors} from '../../theme/index.js';
import {Text} from '../Text.js';

/** Pinyin with each syllable in its tone's colour. */
export const Pinyin = ({pinyin, ...props}) => {
  const colors = useColors();
  return (
    <Text chinese color="muted" {...props}>
      {toneSpans(pinyin).map(({text, tone}, index) =>
        tone ? (
          <NativeText key={index} style={{color: colors[`tone${tone}`]}}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
};
