import {keepPreviousData} from '@tanstack/react-query';
import {useStanding} from '../../../services/study/achievements.js';
import {cardReads} from '../../../services/study/cardReads.js';
import {useStudyQuery} from '../../../services/study/index.js';
import {useToday} from '../../../services/today.js';
import {useUser} from '../../../store/session.js';
import {useSettings} from '../../../store/settings.js';
import {currentPlanner, rememberPace, useHasDictionary} from '../planner.js';

const readDay = async (connection, userId) => {
  const day = await currentPlanner().day();
  rememberPace(day.pace);
  return {...day, nextDue: await cardReads(connection, userId).nextDue()};
};

const useNewWords = count => {
  const hasDictionary = useHasDictionary();
  const hskLevel = useSettings(state => state.studyHskLevel);
  const level = useUser()?.level;
  return useStudyQuery(
    ['new-words', count, hskLevel, level, hasDictionary],
    () => currentPlanner(hasDictionary).newWords(count),
    // Read at each visit, since a server that didn't answer may do so now.
    {enabled: count > 0, staleTime: 0},
  ).data;
};

/** Today's counts. New words may come from the server, so nothing waits for them. */
export const useTodaysPlan = () => {
  const today = useToday();
  const goal = useSettings(state => state.dailyNewGoal);
  const standing = useStanding();
  const day = useStudyQuery(['day', today, goal], readDay, {
    placeholderData: keepPreviousData,
  });
  const fresh = useNewWords(day.data?.newLeft);
  return {
    error: day.error ?? standing.error,
    refetch: () => Promise.all([day.refetch(), standing.refetch()]),
    standing: standing.data,
    plan: day.data && {
      ...day.data,
      newCount: fresh?.words.length ?? day.data.newLeft,
      newWords: fresh?.words ?? [],
      needsDictionary: Boolean(fresh?.needsDictionary),
    },
  };
};
