import {useCallback, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {resampleStroke} from '../../../../core/handwriting/index.js';
import {
  MAX_POINTS_PER_STROKE,
  MAX_STROKE_COUNT,
} from '../../../../core/validation/characters.js';
import {IconButton} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {Candidates} from './Candidates.js';
import {DrawingCanvas} from './DrawingCanvas.js';

const MAX_CANVAS_HEIGHT = 250;
const WINDOW_HEIGHT_RATIO = 0.28;

// Short coordinates keep the SVG path, the query key and the request small.
const roundPoint = point => point.map(value => Math.round(value * 10) / 10);

/** Takes the keyboard's position under the results, and calls `onSelect(character)`. */
export const HandwritingPad = ({canBackspace, onSelect, onBackspace}) => {
  const {height} = useWindowDimensions();
  const [strokes, setStrokes] = useState([]);
  const isEmpty = strokes.length === 0;

  const handleStrokeEnd = useCallback(points => {
    const stroke = resampleStroke(points, MAX_POINTS_PER_STROKE).map(
      roundPoint,
    );
    setStrokes(previous => [...previous, stroke].slice(0, MAX_STROKE_COUNT));
  }, []);
  const handleSelect = useCallback(
    character => {
      setStrokes([]);
      onSelect(character);
    },
    [onSelect],
  );

  return (
    <View testID="handwriting-pad">
      <View style={styles.candidates}>
        <Candidates strokes={strokes} onSelect={handleSelect} />
      </View>
      <View
        style={[
          styles.input,
          {height: Math.min(MAX_CANVAS_HEIGHT, height * WINDOW_HEIGHT_RATIO)},
        ]}>
        <DrawingCanvas strokes={strokes} onStrokeEnd={handleStrokeEnd} />
        <View style={styles.buttons}>
          <IconButton
            icon="backspace-outline"
            label="Delete last character"
            disabled={!canBackspace}
            onPress={onBackspace}
          />
          <IconButton
            icon="arrow-undo-outline"
            label="Undo stroke"
            disabled={isEmpty}
            onPress={() => setStrokes(strokes.slice(0, -1))}
          />
          <IconButton
            icon="trash-outline"
            label="Clear drawing"
            disabled={isEmpty}
            onPress={() => setStrokes([])}
          />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  candidates: {minHeight: 64, justifyContent: 'center'},
  input: {
    flexDirection: 'row',
    gap: size.gap,
    marginHorizontal: size.gutter,
    marginBottom: size.gap,
  },
  buttons: {justifyContent: 'space-between'},
});
