import {keepPreviousData} from '@tanstack/react-query';
import {useStudyQuery} from '../../services/study/index.js';
import {progressReads} from '../../services/study/progressReads.js';

/** One of the progress reads as a query, such as `useProgress('sessions', 3)`. */
export const useProgress = (read, limit) =>
  useStudyQuery(
    ['progress', read, limit],
    (connection, userId) => progressReads(connection, userId)[read](limit),
    {placeholderData: keepPreviousData},
  );
