import {randomInt} from 'node:crypto';

// Without 0, O, 1, I and L, which are misread when a code is copied by eye.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const createInviteCode = () =>
  Array.from({length: 8}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
