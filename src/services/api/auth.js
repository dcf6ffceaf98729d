import {publicHttp} from '../http/index.js';

const PATHS = {
  phone: {send: '/auth/phone/start', verify: '/auth/phone/verify'},
  email: {send: '/auth/email', verify: '/auth/email'},
};

export const getSignInMethods = async () =>
  (await publicHttp.get('/auth/methods')).data;

/** `method` is 'phone' or 'email', and `identifier` the number or address. */
export const sendCode = ({method, identifier}) =>
  publicHttp.post(PATHS[method].send, {[method]: identifier});

export const verifyCode = async ({method, identifier}, code) =>
  (await publicHttp.post(PATHS[method].verify, {[method]: identifier, code}))
    .data;

export const revokeSession = sessionId =>
  publicHttp.post('/auth/sign-out', {sessionId});
