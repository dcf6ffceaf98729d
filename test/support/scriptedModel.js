import {once} from 'node:events';

/** A step that waits until the request is aborted. */
export const HANG = new Promise(() => {});

/**
 * A language model that follows `script(request)`, which gives a reply or a
 * list of steps: a text is sent, an Error thrown and a promise waited for.
 * Set `script` at any time; `requests` holds what the model was asked.
 */
export const createScriptedModel = (script = () => 'A reply.') => ({
  name: 'scripted',
  contextTokens: 8192,
  requests: [],
  script,

  async *stream(request) {
    const {signal = new AbortController().signal} = request;
    this.requests.push(request);
    for (const step of [this.script(request)].flat()) {
      signal.throwIfAborted();
      if (step instanceof Error) throw step;
      if (typeof step === 'string') yield step;
      else await Promise.race([step, once(signal, 'abort')]);
    }
    signal.throwIfAborted();
  },
});
