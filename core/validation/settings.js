import {z} from 'zod';
import {DAY_MS} from '../access/index.js';
import {DAILY_GOAL, dailyNewGoalSchema} from './onboarding.js';

export const DEFAULT_SETTINGS = {
  contentWarnings: true,
  script: 'simplified',
  autoplay: false,
  dailyNewGoal: DAILY_GOAL.usual,
  studyHskLevel: null,
};

export const MAX_CHANGE_AGE_MS = 3650 * DAY_MS;

export const scriptSchema = z.enum(['simplified', 'traditional']);

/** `ageMs` maps a setting's name to the time since it was changed, for offline changes. */
export const settingsPatchSchema = z
  .object({
    contentWarnings: z.boolean(),
    script: scriptSchema,
    autoplay: z.boolean(),
    dailyNewGoal: dailyNewGoalSchema,
    studyHskLevel: z.int().min(1).max(7).nullable(),
    ageMs: z.record(z.string(), z.number().min(0).max(MAX_CHANGE_AGE_MS)),
  })
  .partial();
