import {useQuery} from '@tanstack/react-query';
import {
  deleteConversation,
  fetchConversations,
  patchConversation,
} from '../../../services/api/tutor.js';
import {onForeground} from '../../../services/foreground.js';
import {onReconnect} from '../../../services/network.js';
import {queryClient} from '../../../services/queryClient.js';
import {createAccountStore} from '../../../store/accountStore.js';
import {useUser} from '../../../store/session.js';
import {setDraft} from './drafts.js';
import {deleteTranscript, refreshTranscripts} from './transcripts.js';

/** The last server state, persisted for offline use. `conversations` starts as null. */
export const useTutorStore = createAccountStore(
  {conversations: null, status: {available: true}},
  {name: 'tutor'},
);

export const useConversation = conversationId =>
  useTutorStore(state =>
    state.conversations?.find(({id}) => id === conversationId),
  );

export const updateTutorStatus = changes =>
  useTutorStore.setState(({status}) => ({status: {...status, ...changes}}));

const updateConversations = update =>
  useTutorStore.setState(state => ({
    conversations: update(state.conversations ?? []),
  }));

export const moveConversationToTop = conversation =>
  updateConversations(list => [
    conversation,
    ...list.filter(({id}) => id !== conversation.id),
  ]);

const refreshConversations = async (userId, signal) => {
  const previous = useTutorStore.getState().conversations;
  const {conversations, status} = await fetchConversations();
  if (signal.aborted) return null;
  // A response that predates a local change would undo that change.
  if (useTutorStore.getState().conversations !== previous) {
    return refreshConversations(userId, signal);
  }

  useTutorStore.setState({conversations, status});
  const currentIds = new Set(conversations.map(({id}) => id));
  for (const {id} of previous ?? []) {
    if (!currentIds.has(id)) await deleteTranscript(userId, id);
  }
  // A transcript that fails here is fetched when opened, or at the next refresh.
  refreshTranscripts(userId, conversations).catch(() => {});
  return null;
};

const createListQuery = userId => ({
  queryKey: ['tutor', 'list'],
  queryFn: ({signal}) => refreshConversations(userId, signal),
});

export const useConversationsQuery = () =>
  useQuery(createListQuery(useUser()?.id));

/** Refreshes now, on reconnect and on foreground. Returns a function that stops it. */
export const startConversationSync = userId => {
  const refreshList = () => queryClient.prefetchQuery(createListQuery(userId));
  const unsubscribeFromNetwork = onReconnect(refreshList);
  const unsubscribeFromForeground = onForeground(refreshList);
  refreshList();
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
};

export const renameConversation = async (id, title) => {
  const renamed = await patchConversation(id, {title});
  updateConversations(list =>
    list.map(conversation => (conversation.id === id ? renamed : conversation)),
  );
};

export const removeConversation = async ({id, userId}) => {
  await deleteConversation(id).catch(error => {
    if (error.code !== 'unknown_conversation') throw error;
  });
  updateConversations(list =>
    list.filter(conversation => conversation.id !== id),
  );
  setDraft(id, '');
  await deleteTranscript(userId, id);
};
