import {z} from 'zod';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const ACCESS_TOKEN_MINUTES = 15;

const INVISIBLE = /\p{Cf}|\uFE0F/gu;
const SEPARATORS = /[\s\p{Pd}−ー⁃()[\]【】.。·/]/gu;
const E164 = /^\+[1-9]\d{6,14}$/;

const PHONE_MESSAGE = 'That is not a valid phone number. Check the digits.';
const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code.`;

// NFKC turns what a Chinese keyboard types (＋８６, ＠) into ASCII.
const plain = text => text.normalize('NFKC').replace(INVISIBLE, '').trim();

const normalizePhone = text =>
  plain(text)
    .replace(/^tel:/i, '')
    // In "+44 (0)20…" the zero is dialled only from inside the country.
    .replace(/(\d[\s)]*)\(0\)/, '$1')
    .replace(SEPARATORS, '')
    .replace(/^00/, '+');

const typed = (message, normalize, rule) =>
  z.string(message).max(320, message).transform(normalize).pipe(rule);

export const phoneSchema = typed(
  PHONE_MESSAGE,
  normalizePhone,
  z
    .string()
    .min(1, 'Enter your phone number.')
    .refine(
      phone => !/^\d+$/.test(phone),
      'Start with your country code, such as +1 or +86.',
    )
    .regex(E164, PHONE_MESSAGE),
);

export const emailSchema = typed(
  EMAIL_MESSAGE,
  text => plain(text).toLowerCase().replaceAll('。', '.'),
  z
    .email({pattern: z.regexes.html5Email, error: EMAIL_MESSAGE})
    .regex(/@.+\../, EMAIL_MESSAGE)
    .max(254, EMAIL_MESSAGE),
);

export const codeSchema = typed(
  CODE_MESSAGE,
  text => plain(text).replace(SEPARATORS, ''),
  z.string().regex(/^\d+$/, CODE_MESSAGE).length(CODE_LENGTH, CODE_MESSAGE),
);

/** The code field's next digits. A whole pasted code or message replaces the `previous` ones. */
export const codeIn = (text, previous = '') => {
  const all = plain(text);
  const added = all.startsWith(previous) ? all.slice(previous.length) : all;
  const [code] = added.match(/\b\d{3}[\s-]?\d{3}\b/) ?? [all];
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
};

export const phoneStartSchema = z.object({phone: phoneSchema});
export const phoneVerifySchema = phoneStartSchema.extend({code: codeSchema});
export const emailSignInSchema = z.object({
  email: emailSchema,
  code: codeSchema.optional(),
});
export const refreshSchema = z.object({refreshToken: z.string().max(500)});
export const signOutSchema = z.union(
  [refreshSchema, z.object({sessionId: z.uuid()})],
  'Send refreshToken or sessionId.',
);
