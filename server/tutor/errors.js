import {ApiError} from '../common/index.js';

const ERRORS_BY_CODE = {
  too_long: [400, 'That is too long for the tutor. Ask about a part of it.'],
  unknown_conversation: [404, 'This conversation was deleted.'],
  conversation_full: [409, 'This conversation is full. Start a new one.'],
  too_many_conversations: [
    409,
    'You have too many conversations. Delete some old ones.',
  ],
  stale_question: [
    409,
    'This conversation has moved on. Ask that as a new message.',
  ],
  no_model: [503, 'The tutor is not set up on this server yet.'],
  tutor_busy: [
    503,
    'The tutor is busy. Try again in a moment.',
    {retryAfter: 15},
  ],
  tutor_failed: [503, "The tutor couldn't answer. Try again."],
};

export const createTutorError = code => {
  const [status, message, details] = ERRORS_BY_CODE[code];
  return new ApiError(status, code, message, details);
};
