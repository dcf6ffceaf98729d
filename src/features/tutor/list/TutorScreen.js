import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {
  ErrorView,
  IconButton,
  LoadingView,
  Screen,
  ScrollBody,
  Sheet,
  StateView,
  TabHeader,
} from '../../../components/index.js';
import {useOnline} from '../../../services/network.js';
import {Gate} from '../../subscription/index.js';
import {Composer} from '../composer/Composer.js';
import {Introduction} from '../Introduction.js';
import {useConversationsQuery, useTutorStore} from '../state/conversations.js';
import {NEW_CONVERSATION_KEY} from '../state/drafts.js';
import {ConversationList} from './ConversationList.js';

const EmptyOfflineView = () => (
  <ScrollBody>
    <StateView
      icon="chatbubbles-outline"
      fill="sun"
      title="No conversations here yet"
      message="Ask your first question when you're back online. Answers are kept for reading offline."
    />
  </ScrollBody>
);

const Conversations = ({onAsk}) => {
  const isOnline = useOnline();
  const conversations = useTutorStore(state => state.conversations);
  const {error, refetch} = useConversationsQuery();
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  if (conversations?.length > 0) {
    return <ConversationList conversations={conversations} onAsk={onAsk} />;
  }
  if (!isOnline) return <EmptyOfflineView />;
  if (conversations) {
    return (
      <ScrollBody>
        <Introduction onSelect={onAsk} />
      </ScrollBody>
    );
  }
  if (!error) return <LoadingView />;
  return (
    <ScrollBody>
      <ErrorView
        title="Couldn't load your conversations"
        error={error}
        onRetry={refetch}
      />
    </ScrollBody>
  );
};

export const TutorScreen = () => {
  const navigation = useNavigation();
  const handleAsk = question => navigation.navigate('Chat', {question});
  return (
    <Gate feature="tutor">
      <Screen>
        <TabHeader title="Tutor" twin="老师">
          <IconButton
            icon="add"
            label="New conversation"
            onPress={() => handleAsk()}
          />
        </TabHeader>
        <Sheet>
          <Conversations onAsk={handleAsk} />
          <Composer draftKey={NEW_CONVERSATION_KEY} onSend={handleAsk} />
        </Sheet>
      </Screen>
    </Gate>
  );
};
