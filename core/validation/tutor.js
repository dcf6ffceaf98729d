import {z} from 'zod';
import {idSchema} from './ids.js';
import {scriptSchema} from './settings.js';
import {createTextSchema} from './text.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ABOUT_LENGTH = 200;
export const MESSAGES_PER_REQUEST = 20;
export const MESSAGES_PER_DAY = 200;
const MAX_TITLE_LENGTH = 60;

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

export const renameRequestSchema = z.object({title: titleSchema});

/** Keeps only the last user turn of `messages`, as `question`. */
export const messageRequestSchema = z
  .object({
    conversationId: idSchema.nullish(),
    script: scriptSchema.nullish(),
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
