import {useEffect, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {appendExchange} from '../../../../core/tutor/transcript.js';
import {MESSAGES_PER_REQUEST} from '../../../../core/validation/tutor.js';
import {streamReply} from '../../../services/api/tutor.js';
import {recheckNetwork, useOnline} from '../../../services/network.js';
import {useUser} from '../../../store/session.js';
import {moveConversationToTop, updateTutorStatus} from './conversations.js';
import {
  acknowledgePendingQuestion,
  NEW_CONVERSATION_KEY,
  registerPendingQuestion,
  restorePendingQuestion,
} from './drafts.js';
import {saveExchange, useTranscript} from './transcripts.js';

/** Returns the status change for an error that disables the composer, or null. */
const getStatusChange = error => {
  if (error.code === 'no_model') return {available: false};
  if (error.code === 'daily_limit') {
    return {remaining: 0, resetsAt: error.data.resetsAt};
  }
  return null;
};

const buildRequestMessages = (messages, exchange) =>
  appendExchange(messages, exchange)
    .slice(0, -1)
    .slice(-MESSAGES_PER_REQUEST)
    .map(({id, role, text}) => ({id, role, text}));

/**
 * The state of one conversation. Without `conversationId`, the first reply calls
 * `onCreated(id)`. Unmounting aborts the active reply.
 */
export const useChat = ({conversationId, about, script, onCreated}) => {
  const userId = useUser()?.id;
  const [activeExchange, setActiveExchange] = useState(null);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);
  const transcript = useTranscript(userId, conversationId, {
    canRefresh: useOnline() && !activeExchange,
  });
  const messages = activeExchange
    ? appendExchange(transcript.messages, activeExchange)
    : transcript.messages;
  const draftKey = conversationId ?? about ?? NEW_CONVERSATION_KEY;

  const stopReply = () => controllerRef.current?.abort();
  useEffect(() => stopReply, []);

  const handleError = (requestError, hasStarted) => {
    const statusChange = getStatusChange(requestError);
    if (requestError.isNetwork) recheckNetwork();
    // A reply that had started shows its own state, with a Retry button.
    if (statusChange) updateTutorStatus(statusChange);
    else if (!hasStarted || !requestError.isNetwork) setError(requestError);
  };

  const requestReply = async question => {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    let reply = {role: 'tutor', text: ''};

    const updateReply = changes => {
      reply = {...reply, ...changes};
      setActiveExchange([question, reply]);
    };
    const onText = text => updateReply({text: reply.text + text});
    const onStart = ({conversation, messages: [, storedReply]}) => {
      updateReply(storedReply);
      acknowledgePendingQuestion(conversation.id);
      moveConversationToTop(conversation);
      if (!conversationId) onCreated(conversation.id);
    };

    const request = {
      conversationId,
      about,
      script,
      messages: buildRequestMessages(messages, [question, reply]),
    };
    setError(null);
    setActiveExchange([question, reply]);
    try {
      updateTutorStatus(await streamReply(request, {signal, onStart, onText}));
      updateReply({status: 'complete'});
      AccessibilityInfo.announceForAccessibility('The tutor has replied.');
    } catch (requestError) {
      if (signal.aborted) updateReply({status: 'stopped'});
      else handleError(requestError, Boolean(reply.id));
    }

    if (reply.id) {
      // The server stores the exchange too, so the next refresh repairs a failed save.
      await saveExchange(userId, reply.conversationId, [question, reply]).catch(
        () => {},
      );
    } else {
      restorePendingQuestion();
    }
    controllerRef.current = null;
    setActiveExchange(null);
  };

  const sendQuestion = text => {
    if (controllerRef.current) return;
    const id = registerPendingQuestion(draftKey, text);
    requestReply({id, role: 'user', text});
  };

  const retryQuestion = () => {
    if (controllerRef.current) return;
    requestReply(messages[messages.length - 2]);
  };

  return {
    conversationId,
    transcript,
    messages,
    draftKey,
    isReplying: activeExchange !== null,
    error,
    sendQuestion,
    retryQuestion,
    stopReply,
  };
};
