import {z} from 'zod';
import {createTextSchema} from './text.js';

export const MAX_NAME_LENGTH = 40;
export const PHOTO_SIDE_PIXELS = 480;

export const displayNameSchema = z.preprocess(
  value =>
    typeof value === 'string'
      ? value.normalize('NFC').replace(/\s+/g, ' ')
      : value,
  createTextSchema(
    MAX_NAME_LENGTH,
    'Enter a name.',
    `A name can have up to ${MAX_NAME_LENGTH} characters.`,
  ),
);

export const profileSchema = z.object({displayName: displayNameSchema});
