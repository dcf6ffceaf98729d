import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {measureLength} from '../../../core/handwriting/index.js';

const BASE_DURATION_MS = 180;
const MS_PER_GLYPH_UNIT = 0.55;
const PAUSE_BETWEEN_STROKES_MS = 160;

export const computeDurationMs = stroke =>
  BASE_DURATION_MS + MS_PER_GLYPH_UNIT * measureLength(stroke.median);

/** Steps through `strokes`. It starts playing unless the system asks for reduced motion. */
export const useStrokePlayback = strokes => {
  const isMotionReduced = useReducedMotion();
  const [{visibleCount, isPlaying}, setPlayback] = useState(
    isMotionReduced
      ? {visibleCount: strokes.length, isPlaying: false}
      : {visibleCount: 0, isPlaying: true},
  );

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const currentStroke = strokes[visibleCount - 1];
    const durationMs = currentStroke ? computeDurationMs(currentStroke) : 0;
    const timer = setTimeout(() => {
      const nextCount = visibleCount + 1;
      setPlayback({
        visibleCount: nextCount,
        isPlaying: nextCount < strokes.length,
      });
    }, durationMs + PAUSE_BETWEEN_STROKES_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, strokes, visibleCount]);

  const togglePlayback = () =>
    setPlayback({
      visibleCount: visibleCount === strokes.length ? 0 : visibleCount,
      isPlaying: !isPlaying,
    });
  const setVisibleCount = count =>
    setPlayback({visibleCount: count, isPlaying: false});

  return {visibleCount, isPlaying, togglePlayback, setVisibleCount};
};
