import {z} from 'zod';

// PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
const CONTROL_OR_LONE_SURROGATE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

export const stripControlCharacters = text =>
  text.replace(CONTROL_OR_LONE_SURROGATE, '');

const normalizeText = text => stripControlCharacters(text).trim();

/** Counts code points, so 𠮷 is one character. */
export const countCharacters = text => [...normalizeText(text)].length;

export const createTextSchema = (maxLength, emptyMessage, tooLongMessage) =>
  z
    .string(emptyMessage)
    .transform(normalizeText)
    .refine(text => VISIBLE_CHARACTER.test(text), emptyMessage)
    .refine(text => countCharacters(text) <= maxLength, tooLongMessage);
