import {useState} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {Question, Reply} from './Bubbles.js';
import {ReplyActions} from './ReplyActions.js';
import {useAutoScroll} from './useAutoScroll.js';
import {WordCard} from './WordCard.js';

const PAGE_SIZE = 20;

const Message = ({message, isStreaming}) => {
  if (message.role === 'user') return <Question text={message.text} />;
  return (
    <Reply
      text={message.text}
      status={isStreaming ? 'streaming' : message.status}
    />
  );
};

export const MessageList = ({chat, word}) => {
  const {messages, isReplying} = chat;
  const [firstIndex, setFirstIndex] = useState(
    Math.max(0, messages.length - PAGE_SIZE),
  );
  const {scrollViewProps, handleLastReplyLayout} = useAutoScroll(isReplying);
  const lastMessage = messages[messages.length - 1];

  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      onScrollBeginDrag={() => Keyboard.dismiss()}>
      {firstIndex > 0 && (
        <Button
          kind="link"
          title="Show earlier messages"
          onPress={() => setFirstIndex(Math.max(0, firstIndex - PAGE_SIZE))}
        />
      )}
      {word && <WordCard word={word} />}
      {messages.slice(firstIndex).map((message, index) => (
        <View
          key={firstIndex + index}
          onLayout={
            message === lastMessage ? handleLastReplyLayout : undefined
          }>
          <Message
            message={message}
            isStreaming={isReplying && message === lastMessage}
          />
        </View>
      ))}
      {!isReplying && (
        <ReplyActions reply={lastMessage} onRetry={chat.retryQuestion} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: size.gutter, paddingVertical: 4, gap: 12},
});
