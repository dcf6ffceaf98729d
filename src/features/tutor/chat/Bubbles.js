import {memo} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {BeanMark, Row, Text, Tile} from '../../../components/index.js';
import {radius, useColors} from '../../../theme/index.js';
import {ReplyBody} from '../reply/ReplyBody.js';

const PARTIAL_REPLY_LABELS = {
  stopped: 'The reply stopped here.',
  unfinished: 'The reply broke off here.',
};
const EMPTY_REPLY_LABELS = {
  stopped: 'Stopped before the reply began.',
  unfinished: 'No reply came.',
};

export const Question = memo(({text}) => (
  <Tile fill="sky" testID="question" style={styles.question}>
    <Text selectable color="onFill">
      {text}
    </Text>
  </Tile>
));

const Thinking = () => (
  <Row>
    <ActivityIndicator color={useColors().link} aria-hidden />
    <Text role="status" color="muted">
      Thinking…
    </Text>
  </Row>
);

/** `status` is a stored message status, or `streaming`. */
export const Reply = memo(({text, status}) => {
  const isStreaming = status === 'streaming';
  const hasText = text.trim() !== '';
  const label = hasText
    ? PARTIAL_REPLY_LABELS[status]
    : EMPTY_REPLY_LABELS[status];
  return (
    <Row gap={8} style={styles.reply}>
      <BeanMark size={28} />
      <Tile
        fill="card"
        testID="reply"
        aria-busy={isStreaming}
        style={[styles.bubble, hasText && styles.wide]}>
        {hasText && <ReplyBody text={text} isStreaming={isStreaming} />}
        {!hasText && isStreaming && <Thinking />}
        {label && (
          <Text variant="small" color="muted">
            {label}
          </Text>
        )}
      </Tile>
    </Row>
  );
});

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingVertical: 12,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: 4,
  },
  reply: {alignItems: 'flex-end'},
  bubble: {flexShrink: 1, gap: 8},
  wide: {flex: 1},
});
