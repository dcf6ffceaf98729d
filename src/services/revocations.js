import pLimit from 'p-limit';
import {revokeSession} from './api/auth.js';
import {deviceStorage} from './database/storage.js';

const KEY_PREFIX = 'revoke:';
const oneAtATime = pLimit(1);

/** Tells the server of each sign-out that it hasn't heard of. A failure leaves it for next time. */
export const sendRevocations = () =>
  oneAtATime(async () => {
    for (const [key, sessionId] of await deviceStorage.entries(KEY_PREFIX)) {
      await revokeSession(sessionId);
      await deviceStorage.remove(key);
    }
  }).catch(() => {});

/** Keeps only the token's first part, which can end its session but not use it. */
export const queueRevocation = async refreshToken => {
  const [sessionId] = refreshToken.split('.');
  await deviceStorage.set(KEY_PREFIX + sessionId, sessionId);
  sendRevocations();
};
