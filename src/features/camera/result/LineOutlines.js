import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '../../../theme/index.js';
import {computeBounds, computeRotatedRect} from './photoLayout.js';

const CORNER_RADIUS = 5;

/** Hidden from screen readers, since the list below has the same lines. */
export const LineOutlines = ({
  outlines,
  photoSize,
  selectedIndex,
  onSelect,
}) => {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...photoSize} fill="none">
        {outlines.map((outline, index) => (
          <Rect
            key={index}
            {...computeRotatedRect(outline, photoSize)}
            rx={CORNER_RADIUS}
            stroke={colors.sky}
            strokeWidth={1.5}
          />
        ))}
        <Rect
          {...computeRotatedRect(outlines[selectedIndex], photoSize)}
          rx={CORNER_RADIUS}
          stroke={colors.sun}
          strokeWidth={2.5}
        />
      </Svg>
      {outlines.map((outline, index) => (
        <Pressable
          key={index}
          testID="line-outline"
          tabIndex={-1}
          style={[styles.target, computeBounds(outline, photoSize)]}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({target: {position: 'absolute'}});
