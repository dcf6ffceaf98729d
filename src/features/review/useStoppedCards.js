import {cardReads} from '../../services/study/cardReads.js';
import {useStudyQuery} from '../../services/study/index.js';

export const useStoppedCards = () =>
  useStudyQuery(
    ['stopped-cards'],
    (connection, userId) => cardReads(connection, userId).stopped(),
    {lists: ['cards']},
  );
