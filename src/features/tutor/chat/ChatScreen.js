import {useEffect, useEffectEvent} from 'react';
import {
  ErrorView,
  LoadingView,
  Notice,
  Screen,
} from '../../../components/index.js';
import {ApiError} from '../../../services/http/index.js';
import {useOnline} from '../../../services/network.js';
import {useScript} from '../../../store/settings.js';
import {Gate} from '../../subscription/index.js';
import {Composer} from '../composer/Composer.js';
import {createExamplesQuestion, formatAbout} from '../starterQuestions.js';
import {useConversationsQuery} from '../state/conversations.js';
import {useChat} from '../state/useChat.js';
import {ChatHeader} from './ChatHeader.js';
import {EmptyChat} from './EmptyChat.js';
import {FollowUps} from './FollowUps.js';
import {MessageList} from './MessageList.js';

const ChatBody = ({chat, word}) => {
  const {transcript} = chat;
  const error = useOnline() ? transcript.error : new ApiError();
  if (chat.messages.length > 0) return <MessageList chat={chat} word={word} />;
  if (!chat.conversationId) {
    return <EmptyChat word={word} onSelect={chat.sendQuestion} />;
  }
  if (transcript.isLoading || !error) return <LoadingView />;
  return (
    <ErrorView
      title="Couldn't open this conversation"
      error={error}
      onRetry={transcript.refetch}
    />
  );
};

const Chat = ({navigation, route}) => {
  const {conversationId, word, wantsExamples, question} = route.params ?? {};
  const script = useScript();
  const chat = useChat({
    conversationId,
    about: word && formatAbout(word, script),
    script,
    onCreated: id => navigation.setParams({conversationId: id}),
  });

  const sendInitialQuestion = useEffectEvent(() => {
    if (!question && !wantsExamples) return;
    // The screen remounts after the paywall, and must not send the question again.
    navigation.setParams({question: undefined, wantsExamples: false});
    chat.sendQuestion(question ?? createExamplesQuestion(word, script));
  });
  useEffect(() => sendInitialQuestion(), []);
  useConversationsQuery();

  return (
    <Screen>
      <ChatHeader conversationId={conversationId} />
      <ChatBody chat={chat} word={word} />
      <Composer
        draftKey={chat.draftKey}
        fill="card"
        onSend={chat.sendQuestion}
        onStop={chat.isReplying ? chat.stopReply : undefined}>
        {chat.error ? (
          <Notice error fill="card" message={chat.error.message} />
        ) : (
          <FollowUps chat={chat} />
        )}
      </Composer>
    </Screen>
  );
};

export const ChatScreen = props => (
  <Gate feature="tutor">
    <Chat {...props} />
  </Gate>
);
