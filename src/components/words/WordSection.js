import {View} from 'react-native';
import {Heading} from '../Heading.js';
import {WordRow} from './WordRow.js';
import {HskTag} from './WordTags.js';

/** A titled list of `words`. It renders nothing when `words` is empty. */
export const WordSection = ({words, ...heading}) =>
  words.length > 0 && (
    <View>
      <Heading {...heading} />
      {words.map((word, index) => (
        <WordRow key={index} word={word}>
          <HskTag word={word} />
        </WordRow>
      ))}
    </View>
  );
