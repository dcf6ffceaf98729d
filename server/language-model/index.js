/**
 * A language model is `{name, contextTokens, stream(request)}`, or null where
 * there is none.
 *
 * A request is `{messages: [{role, content}], maxTokens, temperature, signal}`
 * with the roles `system`, `user` and `assistant`. `stream` yields the reply in
 * pieces. It throws a ModelError, or the signal's reason once that aborts.
 */

/** `code` is `busy` (a full queue), `too_long` (for the context) or `failed`. */
export class ModelError extends Error {
  name = 'ModelError';

  constructor(code, message = code) {
    super(message);
    this.code = code;
  }
}

/** The whole reply to a request. */
export const complete = async (model, request) => {
  let reply = '';
  for await (const piece of model.stream(request)) reply += piece;
  return reply;
};
