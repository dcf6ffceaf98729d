import {z} from 'zod';

export const MAX_QUERY_LENGTH = 500;
export const QUERY_TOO_LONG = `That is too long to look up. Try up to ${MAX_QUERY_LENGTH} characters at a time.`;

/** The most that one request to the server may ask about. */
export const MAX_WORDS_PER_REQUEST = 1000;
export const MAX_TEXTS_PER_REQUEST = 200;
export const MAX_ANNOTATED_LENGTH = 2000;
const MAX_AUDIO_KEY_LENGTH = 8000;

const fitsInQuery = text =>
  text.length <= MAX_QUERY_LENGTH * 4 &&
  [...text.trim()].length <= MAX_QUERY_LENGTH;

export class QueryTooLongError extends Error {
  code = 'query_too_long';

  constructor() {
    super(QUERY_TOO_LONG);
  }
}

export const checkQueryLength = text => {
  if (!fitsInQuery(text)) {
    throw new QueryTooLongError();
  }
};

const wholeNumber = (min, max) => z.coerce.number().int().min(min).max(max);
const hskLevel = wholeNumber(1, 7);

export const searchSchema = z.object({
  q: z
    .string('Say what to look up with q.')
    .refine(fitsInQuery, QUERY_TOO_LONG),
  view: z.enum(['summary', 'full']).default('summary'),
});

export const entrySchema = z.object({
  id: wholeNumber(0, Number.MAX_SAFE_INTEGER),
});

export const wordsSchema = z.object({
  ids: z.array(z.int()).max(MAX_WORDS_PER_REQUEST),
});

export const matchSchema = z.object({
  headwords: z
    .array(z.string().max(MAX_QUERY_LENGTH))
    .max(MAX_WORDS_PER_REQUEST),
});

export const annotateSchema = z.object({
  texts: z
    .array(z.string())
    .max(MAX_TEXTS_PER_REQUEST)
    .refine(
      texts => texts.join('').length <= MAX_ANNOTATED_LENGTH,
      `Send up to ${MAX_ANNOTATED_LENGTH} characters at a time.`,
    ),
});

export const studyWordsSchema = z.object({
  afterRank: wholeNumber(0, Number.MAX_SAFE_INTEGER).optional(),
  hskLevel: hskLevel.optional(),
  limit: wholeNumber(0, MAX_WORDS_PER_REQUEST).optional(),
});

export const hskWordsSchema = z.object({level: hskLevel});

export const audioSchema = z.object({
  key: z.string().max(MAX_AUDIO_KEY_LENGTH),
});
