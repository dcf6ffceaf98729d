import {createStore} from 'zustand/vanilla';
import {outside} from '../../config/outside.js';

/** `tokens` is `{userId, accessToken, refreshToken}`, or null once a session has ended. */
export const tokenStore = createStore(() => ({tokens: null}));

export const currentTokens = () => tokenStore.getState().tokens;

export const loadTokens = async () => {
  const tokens = JSON.parse(await outside.platform.tokenStorage.read());
  tokenStore.setState({tokens});
  return tokens;
};

export const saveTokens = ({accessToken, refreshToken, user}) => {
  const tokens = {userId: user.id, accessToken, refreshToken};
  tokenStore.setState({tokens});
  return outside.platform.tokenStorage.write(JSON.stringify(tokens));
};

export const forgetTokens = () => {
  tokenStore.setState({tokens: null});
  return outside.platform.tokenStorage.clear();
};
