import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {countOf} from '../../../core/countOf.js';
import {IconButton, Row, Text, Tile} from '../../components/index.js';
import {beanCorners, radius, size} from '../../theme/index.js';
import {StrokeDiagram} from './StrokeDiagram.js';
import {StrokeSteps} from './StrokeSteps.js';
import {useStrokePlayback} from './useStrokePlayback.js';

const MAX_SIDE_LENGTH = 220;
const WINDOW_HEIGHT_RATIO = 0.28;

export const StrokePlayer = ({character, strokes}) => {
  const {height} = useWindowDimensions();
  const {visibleCount, isPlaying, togglePlayback, setVisibleCount} =
    useStrokePlayback(strokes);
  return (
    <View style={styles.player}>
      <Tile
        accessible
        role="img"
        aria-label={`Stroke order of ${character}`}
        fill="card"
        style={styles.diagram}>
        <StrokeDiagram
          isAnimated
          strokes={strokes}
          visibleCount={visibleCount}
          sideLength={Math.min(MAX_SIDE_LENGTH, height * WINDOW_HEIGHT_RATIO)}
        />
      </Tile>
      <Text variant="small" color="muted">
        {visibleCount} of {countOf(strokes.length, 'stroke')}
      </Text>
      <Row gap={size.gutter}>
        <IconButton
          icon="play-skip-back"
          label="Previous stroke"
          disabled={visibleCount === 0}
          onPress={() => setVisibleCount(visibleCount - 1)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play stroke order'}
          fill="sky"
          style={styles.playButton}
          onPress={togglePlayback}
        />
        <IconButton
          icon="play-skip-forward"
          label="Next stroke"
          disabled={visibleCount === strokes.length}
          onPress={() => setVisibleCount(visibleCount + 1)}
        />
      </Row>
      <StrokeSteps
        strokes={strokes}
        visibleCount={visibleCount}
        onSelect={setVisibleCount}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  player: {alignItems: 'center', gap: size.gap, paddingBottom: 16},
  diagram: {...beanCorners(radius.sheet), padding: 12},
  playButton: {...beanCorners(), width: size.button, height: size.button},
});
