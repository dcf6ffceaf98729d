import {useQuery} from '@tanstack/react-query';
import {useId} from 'react';
import {
  BackHeader,
  ErrorView,
  LoadingView,
  Screen,
  StateView,
} from '../../../components/index.js';
import {useIsRestoringCards} from '../../../services/sync/index.js';
import {Gate} from '../../subscription/index.js';
import {currentPlanner, useHasDictionary} from '../planner.js';
import {Question} from './Question.js';
import {SessionHeader} from './SessionHeader.js';
import {Summary} from './Summary.js';
import {useSessionMoves} from './useSessionMoves.js';

const Session = ({questions}) => {
  const {session, turn, moves} = useSessionMoves(questions);
  const [question] = session.queue;
  return (
    <>
      <SessionHeader session={session} moves={moves} />
      {question ? (
        <Question key={turn} question={question} moves={moves} />
      ) : (
        <Summary session={session} />
      )}
    </>
  );
};

const PlannedSession = ({wish}) => {
  const hasDictionary = useHasDictionary();
  // A word graded as new before its card is pulled would overwrite that card.
  const isRestoringCards = useIsRestoringCards();
  const {
    data: questions,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['review-session', useId()],
    queryFn: () => currentPlanner(hasDictionary).questions(wish),
    enabled: !isRestoringCards,
    // Saving a grade must not refetch the question list.
    staleTime: 'static',
    gcTime: 0,
  });
  if (questions?.length) {
    return <Session questions={questions} />;
  }
  return (
    <>
      <BackHeader close />
      {isPending && <LoadingView message="Dealing your cards…" />}
      {error && (
        <ErrorView
          title="Couldn't read your cards"
          error={error}
          onRetry={refetch}
        />
      )}
      {questions && (
        <StateView
          icon="albums-outline"
          title="No cards to review here"
          message={
            hasDictionary
              ? 'Star some words or learn new ones, then come back.'
              : 'Connect or download the dictionary to get new words.'
          }
        />
      )}
    </>
  );
};

export const ReviewSessionScreen = ({route}) => (
  <Gate feature="review">
    <Screen>
      <PlannedSession wish={route.params} />
    </Screen>
  </Gate>
);
