import {Path} from 'react-native-svg';
import {useColors} from '../theme/index.js';

/** The dashed centre lines of Chinese practice paper, for an SVG of `width` by `height` units. */
export const PracticeGrid = ({width, height}) => (
  <Path
    d={`M${width / 2} 0V${height}M0 ${height / 2}H${width}`}
    stroke={useColors().outline}
    strokeOpacity={0.4}
    strokeWidth={height / 200}
    strokeDasharray={[height / 40, height / 40]}
  />
);
