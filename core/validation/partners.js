import {z} from 'zod';

export const INVITE_CODE_LENGTH = 8;
export const MAX_PARTNER_COUNT = 100;

const LENGTH_MESSAGE = `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`;

export const formatInviteCode = code => `${code.slice(0, 4)}-${code.slice(4)}`;

export const formatInvitation = code =>
  `Study Mandarin with me on Cidou. My invite code: ${formatInviteCode(code)}`;

// Only the text after the last colon counts, so a pasted invitation is accepted.
const normalizeInviteCode = text =>
  text
    .normalize('NFKC')
    .split(':')
    .pop()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();

export const inviteCodeSchema = z
  .string(LENGTH_MESSAGE)
  .transform(normalizeInviteCode)
  .pipe(z.string().length(INVITE_CODE_LENGTH, LENGTH_MESSAGE));

export const addPartnerSchema = z.object({inviteCode: inviteCodeSchema});
