import {StyleSheet, View} from 'react-native';
import {Row, Text, Tile, Touchable} from '../../components/index.js';
import {size} from '../../theme/index.js';
import {useUnavailableNotice} from './state/availability.js';

const FILLS = ['cyan', 'sun', 'coral', 'mint'];

/** Renders `starters` as tiles. Each is `{title, twin, question}`. */
export const Starters = ({starters, onSelect}) => {
  const isDisabled = useUnavailableNotice() !== null;
  return (
    <View style={styles.grid}>
      {starters.map(({title, twin, question}, index) => (
        <Touchable
          key={title}
          label={question}
          disabled={isDisabled}
          style={styles.cell}
          onPress={() => onSelect(question)}>
          <Tile fill={FILLS[index]} style={styles.tile}>
            <Row wrap gap={6}>
              <Text bold color="onFill">
                {title}
              </Text>
              <Text variant="small" color="onFill">
                {twin}
              </Text>
            </Row>
            <Text variant="small" color="onFill">
              {question}
            </Text>
          </Tile>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: size.gap},
  cell: {flexGrow: 1, flexBasis: '45%', minWidth: 152},
  tile: {flexGrow: 1, gap: 4},
});
