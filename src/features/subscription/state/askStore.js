import {getBilling} from '../../../services/billing.js';
import {currentTokens} from '../../../services/http/tokens.js';

/** Calls Billing. An answer that comes after a sign-out must not reach the next account. */
export const askStore = async (method, ...args) => {
  const userId = currentTokens()?.userId;
  const answer = await getBilling()[method](...args);
  if (currentTokens()?.userId !== userId)
    throw new Error('The account changed.');
  return answer;
};
