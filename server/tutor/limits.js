import {DAY_MS} from '../../core/access/index.js';
import {MESSAGES_PER_DAY} from '../../core/validation/tutor.js';

export const MAX_CONVERSATIONS = 1000;
export const MAX_CONVERSATION_MESSAGES = 1000;

export const DAILY_LIMIT = {
  name: 'tutor',
  code: 'daily_limit',
  max: MESSAGES_PER_DAY,
  windowMs: DAY_MS,
  message: `You have used today's ${MESSAGES_PER_DAY} messages.`,
};

// Retries do not count against DAILY_LIMIT, so they need their own bound.
export const RETRY_LIMIT = {
  name: 'tutor-retries',
  max: MESSAGES_PER_DAY,
  windowMs: DAY_MS,
  message: 'That is enough retries for today. Ask in other words instead.',
};
