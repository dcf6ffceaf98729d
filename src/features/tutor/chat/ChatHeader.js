import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {BackHeader, IconButton} from '../../../components/index.js';
import {ConversationSheet} from '../ConversationSheet.js';
import {useConversation} from '../state/conversations.js';

export const ChatHeader = ({conversationId}) => {
  const navigation = useNavigation();
  const conversation = useConversation(conversationId);
  const [selected, setSelected] = useState(null);

  const handleDeleted = () => {
    setSelected(null);
    navigation.goBack();
  };

  return (
    <BackHeader title={conversation?.title ?? 'New conversation'}>
      {conversation && (
        <IconButton
          icon="ellipsis-horizontal"
          label="Rename or delete"
          onPress={() => setSelected(conversation)}
        />
      )}
      {selected && (
        <ConversationSheet
          conversation={selected}
          onClose={() => setSelected(null)}
          onDeleted={handleDeleted}
        />
      )}
    </BackHeader>
  );
};
