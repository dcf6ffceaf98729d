import {useIsConcealed} from '../../store/settings.js';
import {Text} from '../Text.js';

/** A word's short meaning, unless a content warning hides it. */
export const Gloss = ({word, ...props}) => (
  <Text variant="small" color="muted" {...props}>
    {useIsConcealed(word) ? 'Sensitive — open to see the meaning' : word.gloss}
  </Text>
);
