import {keepPreviousData} from '@tanstack/react-query';
import {useToday} from '../today.js';
import {useStudyQuery} from './index.js';
import {progressReads} from './progressReads.js';

/** A query of `{today, days, dates, streak, knownCount, learningCount, starCount}`. */
export const useStanding = () => {
  const today = useToday();
  return useStudyQuery(
    ['standing', today],
    (connection, userId) => progressReads(connection, userId).standing(today),
    {placeholderData: keepPreviousData},
  );
};

const NOTHING_YET = {starCount: 0, streak: 0, knownCount: 0};

/** What the learner has built so far. */
export const useAchievements = () => useStanding().data ?? NOTHING_YET;
