import {randomUUID} from 'expo-crypto';
import {createAccountStore} from '../../../store/accountStore.js';

export const NEW_CONVERSATION_KEY = 'new';

/**
 * `texts` holds drafts by key. `pending` is the last question that the server has
 * not acknowledged. It is persisted, so that a killed app loses no typed text.
 */
const useDraftStore = createAccountStore(
  {texts: {}, pending: null},
  {name: 'tutor-drafts'},
);

export const useDraft = key => useDraftStore(state => state.texts[key] ?? '');

const getDraft = key => useDraftStore.getState().texts[key] ?? '';

export const setDraft = (key, text) =>
  useDraftStore.setState(({texts}) => ({
    texts: {...texts, [key]: text || undefined},
  }));

/** Returns the question's id. Resending the same text reuses it, for idempotency. */
export const registerPendingQuestion = (key, text) => {
  const {pending} = useDraftStore.getState();
  const isResend = pending?.key === key && pending.text === text;
  const id = isResend ? pending.id : randomUUID();
  useDraftStore.setState({pending: {id, key, text, isInFlight: true}});
  return id;
};

/** Clears `pending`, and moves text typed since to the draft of `conversationId`. */
export const acknowledgePendingQuestion = conversationId => {
  const {pending} = useDraftStore.getState();
  if (!pending?.isInFlight) return;
  const draft = getDraft(pending.key);
  useDraftStore.setState({pending: null});
  setDraft(pending.key, '');
  setDraft(conversationId, draft);
};

/** Puts an unacknowledged question back into its draft. */
export const restorePendingQuestion = () => {
  const {pending} = useDraftStore.getState();
  if (!pending?.isInFlight) return;
  setDraft(pending.key, `${pending.text}\n${getDraft(pending.key)}`.trimEnd());
  useDraftStore.setState({pending: {...pending, isInFlight: false}});
};
