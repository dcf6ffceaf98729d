import {useDictionaryQuery} from '../../../services/dictionary.js';
import {useSettings} from '../../../store/settings.js';
import {useHasDictionary} from '../planner.js';

/** A card's word as the dictionary has it, with an example, or else the card's own copy. */
export const useCardEntry = word => {
  const enabled = useHasDictionary();
  const hasWarnings = useSettings(state => state.contentWarnings);
  const {data: entry} = useDictionaryQuery('entry', [word.id], {enabled});

  const needsOwnWarning = ({tokens}) =>
    hasWarnings && !entry.sensitive && tokens.some(token => token.sensitive);
  const examples = entry && !entry.examplesAreOfParts ? entry.examples : [];
  return {
    word: entry ?? word,
    example: examples.find(example => !needsOwnWarning(example)),
  };
};
