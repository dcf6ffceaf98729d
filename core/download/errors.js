/** A fault that trying again can cure. `kind` is connection, portal, server, gone, range or corrupt. */
export class Setback extends Error {
  constructor(kind, retryAfterMs = 0) {
    super(`The download was set back: ${kind}`);
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

/** A fault that needs the learner. `reason` is format, corrupt, checksum, unreadable, space or storage. */
export class Failure extends Error {
  constructor(reason, bytes) {
    super(`The download failed: ${reason}`);
    this.failure = {reason, ...(bytes && {bytes})};
  }
}

// React Native's signals have no throwIfAborted.
export const stopIfAborted = signal => {
  if (signal.aborted) {
    throw new Error('The download was stopped.');
  }
};
