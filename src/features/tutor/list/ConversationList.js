import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  Divider,
  Heading,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components/index.js';
import {now} from '../../../config/outside.js';
import {formatTime} from '../../../services/formatTime.js';
import {size} from '../../../theme/index.js';
import {ConversationSheet} from '../ConversationSheet.js';
import {GENERAL_STARTERS} from '../starterQuestions.js';
import {Starters} from '../Starters.js';
import {useUnavailableNotice} from '../state/availability.js';

const formatTimestamp = time => {
  const day = dayjs(time);
  if (day.isSame(now(), 'day')) return formatTime(day);
  if (day.add(1, 'day').isSame(now(), 'day')) return 'Yesterday';
  return day.format(day.isSame(now(), 'year') ? 'D MMM' : 'D MMM YYYY');
};

const ConversationRow = ({conversation, onEdit}) => {
  const navigation = useNavigation();
  const {id, title, preview, updatedAt} = conversation;
  return (
    <Row gap={0} testID="conversation">
      <Touchable
        style={styles.texts}
        onPress={() => navigation.navigate('Chat', {conversationId: id})}>
        <Text bold numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {formatTimestamp(updatedAt)}
          {preview && ` · ${preview}`}
        </Text>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Rename or delete ${title}`}
        fill={null}
        color="muted"
        onPress={() => onEdit(conversation)}
      />
    </Row>
  );
};

const Suggestions = ({onAsk}) => (
  <View style={styles.suggestions}>
    <Heading title="Try asking" twin="问一问" />
    <Starters starters={GENERAL_STARTERS} onSelect={onAsk} />
  </View>
);

export const ConversationList = ({conversations, onAsk}) => {
  const [selected, setSelected] = useState(null);
  const canAsk = useUnavailableNotice() === null;
  return (
    <>
      <FlatList
        data={conversations}
        renderItem={({item}) => (
          <ConversationRow conversation={item} onEdit={setSelected} />
        )}
        ListHeaderComponent={<Heading title="Conversations" twin="对话" />}
        ListFooterComponent={canAsk ? <Suggestions onAsk={onAsk} /> : null}
        ItemSeparatorComponent={Divider}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {selected && (
        <ConversationSheet
          conversation={selected}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {padding: size.gutter, paddingTop: 24},
  suggestions: {gap: size.gap, marginTop: size.gutter},
  texts: {flex: 1, gap: 2, paddingVertical: 12},
});
