import {useMemo} from 'react';
import {stageOf} from '../../../core/progress/index.js';
import {useDictionaryQuery} from '../../services/dictionary.js';
import {cardReads} from '../../services/study/cardReads.js';
import {useStudyQuery} from '../../services/study/index.js';

const listOf = (words, intervals) => {
  const list = {all: [], new: [], learning: [], known: []};
  for (const word of words) {
    const row = {word, stage: stageOf(intervals.get(word.id))};
    list.all.push(row);
    list[row.stage].push(row);
  }
  return list;
};

/** An HSK level's rows of `{word, stage}`: `all` of them, and those of each stage. */
export const useWordList = level => {
  const words = useDictionaryQuery('hskWords', [level]);
  const intervals = useStudyQuery(
    ['hsk-intervals', level, words.dataUpdatedAt],
    (connection, userId) =>
      cardReads(connection, userId).intervalsAmong(
        words.data.map(word => word.id),
      ),
    {lists: ['cards'], enabled: words.isSuccess},
  );
  const list = useMemo(
    () => words.data && intervals.data && listOf(words.data, intervals.data),
    [words.data, intervals.data],
  );
  const {error, refetch} = words.error ? words : intervals;
  return {list, error, refetch};
};
