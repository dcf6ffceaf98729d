import {createStore} from 'zustand/vanilla';
import {MINUTE_MS} from '../../../core/access/index.js';
import {ACCESS_TOKEN_MINUTES} from '../../../core/validation/signIn.js';
import {now, outside} from '../../config/outside.js';

const REFRESH_AFTER_MS = (ACCESS_TOKEN_MINUTES - 1) * MINUTE_MS;

/** `tokens` is `{userId, accessToken, refreshToken, savedAt}`, or null once a session has ended. */
export const tokenStore = createStore(() => ({tokens: null}));

export const currentTokens = () => tokenStore.getState().tokens;

/** Uses the token's age, so a constant offset of the device clock has no effect. */
export const isRefreshDue = ({savedAt}) => now() - savedAt >= REFRESH_AFTER_MS;

export const loadTokens = async () => {
  const tokens = JSON.parse(await outside.platform.tokenStorage.read());
  tokenStore.setState({tokens});
  return tokens;
};

export const saveTokens = ({accessToken, refreshToken, user}) => {
  const tokens = {userId: user.id, accessToken, refreshToken, savedAt: now()};
  tokenStore.setState({tokens});
  return outside.platform.tokenStorage.write(JSON.stringify(tokens));
};

export const forgetTokens = () => {
  tokenStore.setState({tokens: null});
  return outside.platform.tokenStorage.clear();
};
