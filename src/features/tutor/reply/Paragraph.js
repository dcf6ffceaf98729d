import {Text as NativeText, StyleSheet} from 'react-native';
import {Row, Text, TokenLinks} from '../../../components/index.js';
import {useColors} from '../../../theme/index.js';

const INDENT = 14;
const NO_BREAK_SPACE = '\u00a0';

const ChineseSpan = ({span, sentence}) =>
  sentence ? (
    <>
      <Text chinese lang="zh" color="link">
        <TokenLinks tokens={sentence.tokens} />
      </Text>
      {span.needsPinyin && sentence.pinyin !== '' && (
        <Text chinese color="muted" style={styles.pinyin}>
          {NO_BREAK_SPACE + sentence.pinyin}
        </Text>
      )}
    </>
  ) : (
    <Text chinese lang="zh">
      {span.text}
    </Text>
  );

export const Paragraph = ({block, sentencesByText, hasCursor}) => {
  const colors = useColors();
  const indent = Math.min(3, Math.max(0, block.depth - 1)) * INDENT;
  const variant = block.spans.every(span => span.isItalic) ? 'small' : 'body';
  return (
    <Row gap={4} style={[styles.line, {marginLeft: indent}]}>
      {block.depth > 0 && <Text style={styles.marker}>{block.marker}</Text>}
      <Text variant={variant} style={styles.text}>
        {block.spans.map((span, index) =>
          span.isChinese ? (
            <ChineseSpan
              key={index}
              span={span}
              sentence={sentencesByText.get(span.text)}
            />
          ) : (
            // Lexend has no italic face, so emphasis is a muted colour.
            <Text
              key={index}
              variant={variant}
              bold={span.isBold}
              color={span.isItalic ? 'muted' : 'text'}>
              {span.text}
            </Text>
          ),
        )}
        {hasCursor && (
          <NativeText aria-hidden style={{backgroundColor: colors.text}}>
            {NO_BREAK_SPACE}
          </NativeText>
        )}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  marker: {minWidth: INDENT},
  text: {flex: 1},
  pinyin: {fontSize: 13},
});
