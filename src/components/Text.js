import {Children} from 'react';
import {StyleSheet, Text as NativeText} from 'react-native';
import {fonts, typeScale, useColors} from '../theme/index.js';

// Hanzi, their punctuation, and words with the ü tones that Lexend lacks.
const CHINESE_RUN =
  /([\p{Script=Han}\u3000-\u303f\uff00-\uffef]+|[ln][ǖǘǚǜ][a-zà-ǜ]*)/u;

const withChineseFont = child =>
  typeof child === 'string' && CHINESE_RUN.test(child)
    ? child.split(CHINESE_RUN).map((run, index) =>
        index % 2 ? (
          <NativeText key={index} lang="zh" style={styles.chinese}>
            {run}
          </NativeText>
        ) : (
          run
        ),
      )
    : child;

/**
 * All text. `variant` is a key of the type scale and `color` of the palette.
 * Hanzi get their own font; `chinese` gives it to the whole text, as for pinyin.
 */
export const Text = ({
  variant = 'body',
  color = 'text',
  bold = false,
  center = false,
  chinese = false,
  style,
  children,
  ...props
}) => {
  const colors = useColors();
  return (
    <NativeText
      style={[
        styles[variant],
        bold ? styles.bold : styles.regular,
        chinese && styles.chinese,
        center && styles.center,
        {color: colors[color]},
        style,
      ]}
      maxFontSizeMultiplier={2}
      {...props}>
      {chinese ? children : Children.map(children, withChineseFont)}
    </NativeText>
  );
};

const styles = StyleSheet.create({
  ...typeScale,
  regular: {fontFamily: fonts.regular},
  bold: {fontFamily: fonts.bold},
  chinese: {fontFamily: fonts.chinese},
  center: {textAlign: 'center'},
});
