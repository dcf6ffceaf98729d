import {z} from 'zod';

export const idSchema = z.guid('That is not a valid id.').toLowerCase();

export const idParamsSchema = z.object({id: idSchema});
