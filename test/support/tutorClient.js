import {EventSourceParserStream} from 'eventsource-parser/stream';

async function* readEvents(response) {
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const {event, data} of events) yield {event, ...JSON.parse(data)};
}

/** Posts a question. `events` yields the server-sent events as they arrive. */
export const openReplyStream = async (
  client,
  text,
  {id, signal, ...body} = {},
) => {
  const response = await client.fetch('/tutor/messages', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({messages: [{role: 'user', text, id}], ...body}),
    signal,
  });
  return {response, events: readEvents(response)};
};

/** Reads a whole reply. `error` is the body of an HTTP error or of an error event. */
export const askTutor = async (client, question, options) => {
  const {response, events} = await openReplyStream(client, question, options);
  const result = {status: response.status, headers: response.headers, text: ''};
  if (!response.ok) return {...result, error: await response.json()};
  for await (const {event, ...data} of events) {
    if (event === 'start') result.conversationId = data.conversationId;
    if (event === 'delta') result.text += data.text;
    if (event === 'done') result.remaining = data.remaining;
    if (event === 'error') result.error = data;
  }
  return result;
};

/** Returns a stored conversation as `[text, status]` pairs. */
export const fetchTranscript = async (client, conversationId) => {
  const {body} = await client.get(`/tutor/conversations/${conversationId}`);
  return body.messages.map(({text, status}) => [text, status]);
};

export const fetchConversations = async client =>
  (await client.get('/tutor/conversations')).body.conversations;

export const fetchTutorStatus = async client =>
  (await client.get('/tutor/conversations')).body.status;
