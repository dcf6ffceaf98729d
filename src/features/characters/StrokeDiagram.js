import Svg, {G, Path} from 'react-native-svg';
import {GLYPH_SIZE} from '../../../core/pack/strokes.js';
import {PracticeGrid} from '../../components/index.js';
import {useColors} from '../../theme/index.js';
import {AnimatedStroke} from './AnimatedStroke.js';

const PENDING_STROKE_OPACITY = 0.14;

const renderOutline = (stroke, index) => (
  <Path key={index} d={stroke.outline} />
);

/** Draws the first `visibleCount` strokes, the last of them highlighted, over the rest in grey. */
export const StrokeDiagram = ({
  strokes,
  visibleCount,
  sideLength,
  isAnimated = false,
}) => {
  const colors = useColors();
  const currentIndex = visibleCount - 1;
  const currentStroke = strokes[currentIndex];
  const completedStrokes = strokes.filter((_, index) => index < currentIndex);
  return (
    <Svg
      width={sideLength}
      height={sideLength}
      viewBox={`0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`}>
      <PracticeGrid width={GLYPH_SIZE} height={GLYPH_SIZE} />
      <G fill={colors.text} opacity={PENDING_STROKE_OPACITY}>
        {strokes.map(renderOutline)}
      </G>
      <G fill={colors.text}>{completedStrokes.map(renderOutline)}</G>
      {currentStroke && isAnimated && (
        <AnimatedStroke
          key={currentIndex}
          stroke={currentStroke}
          color={colors.coral}
        />
      )}
      {currentStroke && !isAnimated && (
        <Path d={currentStroke.outline} fill={colors.coral} />
      )}
    </Svg>
  );
};
