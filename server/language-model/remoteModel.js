import {EventSourceParserStream} from 'eventsource-parser/stream';
import {ModelError} from './index.js';
import {stripThinkBlock} from './stripThinkBlock.js';

const CONTEXT_OVERFLOW = /context.{0,20}(size|length|window)/i;
const CONTROL_TOKEN_START = /<(?=[|｜]|(start|end)_of_turn>)/g;

/** A model server would tokenize "<|im_end|>" in user text as the end of a turn. */
const escapeControlTokens = ({role, content}) => ({
  role,
  content: content.replace(CONTROL_TOKEN_START, '< '),
});

/** `modelUrl` may be an origin, a base URL ending in /v1, or the full endpoint. */
const buildEndpointUrl = modelUrl => {
  const url = new URL(modelUrl);
  const basePath = url.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  url.pathname = `${basePath || '/v1'}/chat/completions`;
  return url;
};

const readResponseError = async response => {
  const message = `CIDOU_MODEL_URL returned HTTP ${response.status}`;
  if (CONTEXT_OVERFLOW.test(await response.text())) {
    return new ModelError('too_long', message);
  }
  const isBusy = response.status === 429 || response.status === 503;
  return new ModelError(isBusy ? 'busy' : 'failed', message);
};

async function* readTextChunks(response) {
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const {data} of events) {
    if (data === '[DONE]') break;
    const {choices, error} = JSON.parse(data);
    if (error) break;
    const choice = choices?.[0];
    if (choice?.delta?.content) yield choice.delta.content;
    if (choice?.finish_reason) return;
  }
  // Servers report mid-stream errors differently, but none sends a finish_reason.
  throw new ModelError('failed', 'The stream ended without a finish_reason');
}

/** Creates a client for an OpenAI-compatible server: llama.cpp, vLLM or Ollama. */
export const createRemoteModel = settings => {
  const {modelUrl, modelName, modelKey, modelContext} = settings;

  const requestCompletion = ({messages, maxTokens, temperature, signal}) =>
    fetch(buildEndpointUrl(modelUrl), {
      method: 'POST',
      signal,
      headers: {
        'Content-Type': 'application/json',
        ...(modelKey && {Authorization: `Bearer ${modelKey}`}),
      },
      body: JSON.stringify({
        model: modelName,
        messages: messages.map(escapeControlTokens),
        max_tokens: maxTokens,
        temperature,
        stream: true,
        // llama.cpp and vLLM read the first parameter, Ollama the second.
        chat_template_kwargs: {enable_thinking: false},
        reasoning_effort: 'none',
      }),
    });

  return {
    name: modelName ?? new URL(modelUrl).host,
    contextTokens: modelContext,

    async *stream(request) {
      try {
        const response = await requestCompletion(request);
        if (!response.ok) throw await readResponseError(response);
        yield* stripThinkBlock(readTextChunks(response));
      } catch (error) {
        request.signal?.throwIfAborted();
        if (error instanceof ModelError) throw error;
        const reason = error.cause?.code ?? error.name;
        throw new ModelError(
          'failed',
          `The request to CIDOU_MODEL_URL failed: ${reason}`,
        );
      }
    },
  };
};
