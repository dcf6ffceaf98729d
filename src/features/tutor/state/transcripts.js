import {useQuery} from '@tanstack/react-query';
import {
  appendExchange,
  mergeMessages,
} from '../../../../core/tutor/transcript.js';
import {fetchConversation} from '../../../services/api/tutor.js';
import {storageOf} from '../../../services/database/storage.js';
import {queryClient} from '../../../services/queryClient.js';
import {useSession} from '../../../store/session.js';

const MESSAGES_PREFIX = 'tutor-messages:';
const REVISION_PREFIX = 'tutor-revision:';

const createLocalQuery = (userId, id) => ({
  queryKey: ['tutor', 'local', id],
  queryFn: async () =>
    (await storageOf(userId).get(MESSAGES_PREFIX + id)) ?? [],
  staleTime: Infinity,
});

/** Applies `update` to the stored messages. `revision` is the server's, if known. */
const updateTranscript = async (userId, id, update, revision) => {
  const localQuery = createLocalQuery(userId, id);
  await queryClient.ensureQueryData(localQuery);
  // Nothing may be written after sign-out or account deletion.
  if (useSession.getState().user?.id !== userId) return;
  const messages = queryClient.setQueryData(localQuery.queryKey, update);
  await storageOf(userId).set(MESSAGES_PREFIX + id, messages);
  if (revision) await storageOf(userId).set(REVISION_PREFIX + id, revision);
};

export const saveExchange = (userId, id, exchange) =>
  updateTranscript(userId, id, messages => appendExchange(messages, exchange));

const refreshTranscript = async (userId, id) => {
  const localQuery = createLocalQuery(userId, id);
  const localMessages = await queryClient.ensureQueryData(localQuery);
  const {messages, revision} = await fetchConversation(id);
  // An exchange that was saved during the request is newer than the response.
  if (queryClient.getQueryData(localQuery.queryKey) === localMessages) {
    await updateTranscript(
      userId,
      id,
      local => mergeMessages(local, messages),
      revision,
    );
  }
  return revision;
};

const createRefreshQuery = (userId, id) => ({
  queryKey: ['tutor', 'refresh', id],
  queryFn: () => refreshTranscript(userId, id),
});

/** Downloads each of `conversations` whose revision differs from the stored one. */
export const refreshTranscripts = async (userId, conversations) => {
  const revisions = await storageOf(userId).entries(REVISION_PREFIX);
  for (const {id, revision} of conversations) {
    if (revisions.get(REVISION_PREFIX + id) !== revision) {
      await queryClient.fetchQuery(createRefreshQuery(userId, id));
    }
  }
};

export const deleteTranscript = async (userId, id) => {
  await storageOf(userId).remove(REVISION_PREFIX + id);
  await storageOf(userId).remove(MESSAGES_PREFIX + id);
};

/** Returns the stored messages, and refreshes them from the server if `canRefresh`. */
export const useTranscript = (userId, id, {canRefresh}) => {
  const {data, isLoading} = useQuery({
    ...createLocalQuery(userId, id),
    enabled: Boolean(id),
  });
  const {error, refetch} = useQuery({
    ...createRefreshQuery(userId, id),
    enabled: Boolean(id) && canRefresh,
  });
  return {messages: data ?? [], isLoading, error, refetch};
};
