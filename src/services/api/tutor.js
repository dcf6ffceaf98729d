import {createParser} from 'eventsource-parser';
import {ApiError, fetchWithSession, http} from '../http/index.js';

// The server sends a heartbeat every 10 seconds.
const IDLE_TIMEOUT_MS = 30_000;

const getConversationPath = id => `/tutor/conversations/${id}`;

export const fetchConversations = async () =>
  (await http.get('/tutor/conversations')).data;

export const fetchConversation = async id =>
  (await http.get(getConversationPath(id))).data;

export const patchConversation = async (id, changes) =>
  (await http.patch(getConversationPath(id), changes)).data;

export const deleteConversation = id => http.delete(getConversationPath(id));

const postMessage = async (request, signal) => {
  const response = await fetchWithSession('/tutor/messages', {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Accept: 'text/event-stream'},
    body: JSON.stringify(request),
    signal,
  });
  if (!response.ok) {
    const data = await response.json().catch(() => undefined);
    throw new ApiError({status: response.status, data});
  }
  return response;
};

const readEvents = async (body, {onStart, onText, onActivity}) => {
  let tutorStatus;
  const parser = createParser({
    onEvent: ({event, data: json}) => {
      const data = JSON.parse(json);
      if (event === 'start') onStart(data);
      if (event === 'delta') onText(data.text);
      if (event === 'done') tutorStatus = data;
      if (event === 'error') {
        throw new ApiError({status: data.statusCode, data});
      }
    },
  });
  const reader = body.getReader();
  const decoder = new TextDecoder();
  while (!tutorStatus) {
    const {done, value} = await reader.read();
    if (done) throw new ApiError();
    onActivity();
    parser.feed(decoder.decode(value, {stream: true}));
  }
  return tutorStatus;
};

/**
 * Posts `request` and resolves to the tutor status of the `done` event. An HTTP
 * error, a broken or idle stream and an abort all reject with an ApiError.
 */
export const streamReply = async (request, {signal, onStart, onText}) => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let idleTimer;
  const restartIdleTimer = () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  };

  signal.addEventListener('abort', abortRequest);
  restartIdleTimer();
  try {
    const {body} = await postMessage(request, controller.signal);
    return await readEvents(body, {
      onStart,
      onText,
      onActivity: restartIdleTimer,
    });
  } catch (error) {
    abortRequest();
    throw error instanceof ApiError ? error : new ApiError();
  } finally {
    clearTimeout(idleTimer);
  }
};
