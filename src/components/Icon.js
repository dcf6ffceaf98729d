import Ionicons from '@expo/vector-icons/Ionicons';
import {useColors} from '../theme/index.js';

/** Always decoration: the control around it carries the label. */
export const Icon = ({name, size = 22, color = 'text', style}) => (
  <Ionicons
    name={name}
    size={size}
    color={useColors()[color]}
    style={style}
    aria-hidden
  />
);
