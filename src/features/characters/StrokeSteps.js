import {memo} from 'react';
import {FlatList} from 'react-native';
import {Touchable} from '../../components/index.js';
import {beanCorners, makeStyles, size} from '../../theme/index.js';
import {StrokeDiagram} from './StrokeDiagram.js';

const STEP_SIDE_LENGTH = 48;
const StepDiagram = memo(StrokeDiagram);

export const StrokeSteps = ({strokes, visibleCount, onSelect}) => {
  const styles = useStyles();
  const renderStep = ({index}) => (
    <Touchable
      label={`Show stroke ${index + 1}`}
      style={[styles.step, index + 1 === visibleCount && styles.currentStep]}
      onPress={() => onSelect(index + 1)}>
      <StepDiagram
        strokes={strokes}
        visibleCount={index + 1}
        sideLength={STEP_SIDE_LENGTH}
      />
    </Touchable>
  );
  return (
    <FlatList
      horizontal
      data={strokes}
      renderItem={renderStep}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.steps}
    />
  );
};

const useStyles = makeStyles(colors => ({
  list: {flexGrow: 0, alignSelf: 'stretch'},
  steps: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: size.gutter,
  },
  step: {
    ...beanCorners(12),
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  currentStep: {borderColor: colors.link},
}));
