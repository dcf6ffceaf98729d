import {randomUUID} from 'expo-crypto';
import {useRef, useState} from 'react';
import {
  answerQuestion,
  endEarly,
  startSession,
  suspendQuestion,
  undoLastMove,
  withoutListening,
} from '../../../../core/scheduler/index.js';
import {now} from '../../../config/outside.js';
import {saveMove} from '../saveMove.js';

/**
 * Runs a session. The next card shows while a move is being saved, and the card
 * comes back if that fails. `turn` changes with each move.
 */
export const useSessionMoves = questions => {
  const [shown, setShown] = useState(() => ({
    session: startSession(randomUUID(), questions),
    turn: 0,
  }));
  const latest = useRef(shown);
  const saving = useRef(null);

  const show = session => {
    latest.current = {session, turn: latest.current.turn + 1};
    setShown(latest.current);
  };

  const play = async makeMove => {
    await saving.current;
    // A second tap on a turn that has been played does nothing.
    if (latest.current !== shown) {
      return;
    }
    const move = makeMove(shown.session, {id: randomUUID(), now: now()});
    show(move.session);
    if (move.card || move.log) {
      saving.current = saveMove(move).then(
        saved => saved || show(shown.session),
      );
    }
  };

  return {
    ...shown,
    moves: {
      answer: (answer, elapsedMs) =>
        play((session, stamp) =>
          answerQuestion(session, answer, {...stamp, elapsedMs}),
        ),
      suspend: () => play(suspendQuestion),
      skipListening: () => play(withoutListening),
      undo: () => play(undoLastMove),
      end: () => play(endEarly),
    },
  };
};
