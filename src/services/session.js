import {openAccountStores} from '../store/accountStore.js';
import {answerConfirm} from '../store/confirm.js';
import {useSession} from '../store/session.js';
import {hideToast} from '../store/toast.js';
import {eraseAccountData} from './database/index.js';
import {storageOf} from './database/storage.js';
import {
  currentTokens,
  forgetTokens,
  loadTokens,
  saveTokens,
  tokenStore,
} from './http/tokens.js';
import {onReconnect} from './network.js';
import {queryClient} from './queryClient.js';
import {queueRevocation, sendRevocations} from './revocations.js';

let accountTasks = [];

const openAccount = async user => {
  const emptyStores = await openAccountStores(storageOf(user.id));
  const stops = await Promise.all(accountTasks.map(start => start(user)));
  useSession.setState({user, isFirstRun: !user.onboarded});

  const closeIfSignedOut = () => {
    if (currentTokens()?.userId === user.id) {
      return;
    }
    unsubscribe();
    stops.forEach(stop => stop?.());
    useSession.setState(useSession.getInitialState());
    emptyStores();
    queryClient.clear();
    hideToast();
    answerConfirm(false);
  };
  const unsubscribe = tokenStore.subscribe(closeIfSignedOut);
  // The server may have rejected the session while `accountTasks` were starting.
  closeIfSignedOut();
};

/**
 * Opens the last account from the device alone. Each task is started with the
 * user whenever an account opens, and gives the function that stops it.
 */
export const restoreSession = async tasks => {
  accountTasks = tasks;
  sendRevocations();
  onReconnect(sendRevocations);
  const tokens = await loadTokens();
  const user = tokens && (await storageOf(tokens.userId).get('user'));
  // The iOS keychain outlives a reinstall, which the device database does not.
  await (user ? openAccount(user) : forgetTokens());
};

/** Takes the reply to a verified code. */
export const startSession = async reply => {
  await forgetTokens();
  await storageOf(reply.user.id).set('user', reply.user);
  await saveTokens(reply);
  await openAccount(reply.user);
};

export const updateUser = async user => {
  if (useSession.getState().user?.id === user.id) {
    useSession.setState({user});
    await storageOf(user.id).set('user', user);
  }
};

/** The account's data stays on the device for its return, unless `erase` is set. */
export const endSession = async ({erase = false} = {}) => {
  const tokens = currentTokens();
  if (!tokens) {
    return;
  }
  await forgetTokens();
  if (erase) {
    await eraseAccountData(tokens.userId);
  }
  await queueRevocation(tokens.refreshToken);
};
