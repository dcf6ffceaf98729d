import {z} from 'zod';

export const MAX_STROKE_COUNT = 48;
export const MAX_POINTS_PER_STROKE = 32;
const MAX_COORDINATE = 10_000;

export const characterSchema = z.object({
  character: z
    .string()
    .regex(/^\p{Script=Han}$/u, 'Send one Chinese character.'),
});

const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);

const strokeSchema = z
  .array(z.tuple([coordinateSchema, coordinateSchema]))
  .min(1)
  .max(MAX_POINTS_PER_STROKE);

export const drawingSchema = z.object({
  strokes: z.array(strokeSchema).max(MAX_STROKE_COUNT),
});
