import {MAX_PARTNER_COUNT} from '../../core/validation/partners.js';
import {ApiError} from '../common/index.js';

const ERRORS = {
  own_code: [400, "That's your own code. Ask your partner for theirs."],
  unknown_code: [
    404,
    'Nobody has that code. Check it, or ask your partner for their current one.',
  ],
  already_partners: [409, 'You two are already partners.'],
  too_many_partners: [
    409,
    `One of you already has ${MAX_PARTNER_COUNT} partners. Remove one first.`,
  ],
  unknown_partner: [404, 'That partner is no longer on your list.'],
};

export const createPartnerError = code => {
  const [statusCode, message] = ERRORS[code];
  return new ApiError(statusCode, code, message);
};
