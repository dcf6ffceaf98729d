import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Footer} from '../../../components/index.js';
import {now} from '../../../config/outside.js';
import {playAudio, stopAudio} from '../../../services/audio.js';
import {lightTap} from '../../../services/haptics.js';
import {useSettings} from '../../../store/settings.js';
import {useHasDictionary} from '../planner.js';
import {CardBack} from './CardBack.js';
import {CardFace} from './CardFace.js';
import {CardFront} from './CardFront.js';
import {CardMenu} from './CardMenu.js';
import {FlipCard} from './FlipCard.js';
import {GRADE_HEIGHT, GradeButtons} from './GradeButtons.js';
import {TapGuard} from './TapGuard.js';
import {useCardEntry} from './useCardEntry.js';

const useAutoplay = (audioKey, mayBeHeard) => {
  const hasDictionary = useHasDictionary();
  const autoplay = useSettings(state => state.autoplay);
  const plays = autoplay && hasDictionary && mayBeHeard;
  useEffect(() => {
    if (plays && audioKey) {
      playAudio(audioKey);
    }
    return stopAudio;
  }, [plays, audioKey]);
};

/** One card's turn: the question, the flip and the grade. */
export const Question = ({question, moves}) => {
  const {card, mode} = question;
  const [askedAt] = useState(now);
  const [isRevealed, setIsRevealed] = useState(false);
  const [isWarned, setIsWarned] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {word, example} = useCardEntry(card.word);
  useAutoplay(word.audioKey, isRevealed || mode === 'listening');

  const handleAnswer = answer => {
    lightTap();
    moves.answer(answer, now() - askedAt);
  };
  const handleKnown = () => handleAnswer('known');
  const handleReveal = () => setIsRevealed(true);

  const warning = {isWarned, onShow: () => setIsWarned(true)};
  const face = {
    question,
    onMenu: () => setIsMenuOpen(true),
    onKnown: handleKnown,
  };

  return (
    <TapGuard style={styles.question}>
      <FlipCard
        isRevealed={isRevealed}
        onReveal={handleReveal}
        front={
          <CardFace {...face}>
            <CardFront
              word={word}
              mode={mode}
              warning={warning}
              onSkipListening={moves.skipListening}
            />
          </CardFace>
        }
        back={
          <CardFace {...face} hasStar>
            <CardBack word={word} example={example} warning={warning} />
          </CardFace>
        }
      />
      <Footer style={styles.footer}>
        {isRevealed ? (
          <GradeButtons card={card} onGrade={handleAnswer} />
        ) : (
          <Button
            title="Show answer"
            style={styles.reveal}
            onPress={handleReveal}
          />
        )}
      </Footer>
      {isMenuOpen && (
        <CardMenu
          card={card}
          onKnown={handleKnown}
          onSuspend={moves.suspend}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </TapGuard>
  );
};

const styles = StyleSheet.create({
  question: {flex: 1},
  footer: {paddingTop: 16},
  reveal: {minHeight: GRADE_HEIGHT},
});
