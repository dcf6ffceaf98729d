import {z} from 'zod';

const LEVELS = ['beginner', 'intermediate', 'advanced'];
export const DAILY_GOAL = {least: 5, most: 50, usual: 10};

const GOAL_MESSAGE = `Choose a daily goal from ${DAILY_GOAL.least} to ${DAILY_GOAL.most} new words.`;

export const levelSchema = z.enum(
  LEVELS,
  'Choose beginner, intermediate or advanced.',
);

export const dailyNewGoalSchema = z
  .int(GOAL_MESSAGE)
  .min(DAILY_GOAL.least, GOAL_MESSAGE)
  .max(DAILY_GOAL.most, GOAL_MESSAGE);

export const onboardingSchema = z.object({
  level: levelSchema,
  dailyNewGoal: dailyNewGoalSchema.default(DAILY_GOAL.usual),
});
