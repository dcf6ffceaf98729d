import {ContentWarning, Text} from '../../../components/index.js';
import {useIsConcealed} from '../../../store/settings.js';

export const Meaning = ({word, isWarned, onShow, variant = 'heading'}) =>
  useIsConcealed(word) && !isWarned ? (
    <ContentWarning what="This word" onShow={onShow} />
  ) : (
    <Text variant={variant} center>
      {word.gloss}
    </Text>
  );
