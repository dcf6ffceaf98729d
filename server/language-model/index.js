/**
 * A language model is `{name, contextTokens, stream(request)}`, or null when none
 * is configured.
 *
 * A request is `{messages: [{role, content}], maxTokens, temperature, signal,
 * userId}` with the roles `system`, `user` and `assistant`; `signal` and `userId`
 * are optional. `stream` yields text chunks. It throws a ModelError, or
 * `signal.reason` once the signal aborts.
 */

/** `code` is `busy` (a full queue), `too_long` (for the context) or `failed`. */
export class ModelError extends Error {
  name = 'ModelError';

  constructor(code, message = code) {
    super(message);
    this.code = code;
  }
}
