import {z} from 'zod';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ABOUT_LENGTH = 200;
export const MESSAGES_PER_REQUEST = 20;
export const MESSAGES_PER_DAY = 200;
const MAX_TITLE_LENGTH = 60;

// PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
const CONTROL_OR_LONE_SURROGATE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

export const stripControlCharacters = text =>
  text.replace(CONTROL_OR_LONE_SURROGATE, '');

const normalizeText = text => stripControlCharacters(text).trim();

/** Counts code points, so 𠮷 is one character. */
export const countCharacters = text => [...normalizeText(text)].length;

const createTextSchema = (maxLength, emptyMessage, tooLongMessage) =>
  z
    .string(emptyMessage)
    .transform(normalizeText)
    .refine(text => VISIBLE_CHARACTER.test(text), emptyMessage)
    .refine(text => countCharacters(text) <= maxLength, tooLongMessage);

export const questionSchema = createTextSchema(
  MAX_MESSAGE_LENGTH,
  'Write a message first.',
  'A message can have up to 2,000 characters.',
);

export const titleSchema = createTextSchema(
  MAX_TITLE_LENGTH,
  'Enter a title.',
  `A title can have up to ${MAX_TITLE_LENGTH} characters.`,
).transform(title => title.replace(/\s+/g, ' '));

const idSchema = z.guid('That is not a valid id.').toLowerCase();

export const conversationParamsSchema = z.object({id: idSchema});
export const renameRequestSchema = z.object({title: titleSchema});

/** Keeps only the last user turn of `messages`, as `question`. */
export const messageRequestSchema = z
  .object({
    conversationId: idSchema.nullish(),
    script: z.enum(['simplified', 'traditional']).default('simplified'),
    about: createTextSchema(MAX_ABOUT_LENGTH).nullish(),
    messages: z
      .array(z.looseObject({role: z.string(), text: z.string()}))
      .transform(messages => messages.findLast(({role}) => role === 'user'))
      .pipe(
        z.object(
          {id: idSchema.nullish(), text: questionSchema},
          'Send a message with the role "user".',
        ),
      ),
  })
  .transform(({messages, ...fields}) => ({...fields, question: messages}));
