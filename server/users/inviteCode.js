import {randomInt} from 'node:crypto';
import {INVITE_CODE_LENGTH} from '../../core/validation/partners.js';

// Without 0, O, 1, I and L, which are misread when a code is copied by eye.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const createInviteCode = () =>
  Array.from(
    {length: INVITE_CODE_LENGTH},
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
