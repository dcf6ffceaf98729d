import {memo} from 'react';
import {View} from 'react-native';
import {HskTag, Icon, RegisterTag, WordRow} from '../../../components/index.js';
import {useIsStarred} from '../../phrasebook/index.js';

const Marker = ({word}) => {
  if (useIsStarred(word.id)) {
    return (
      <View role="img" aria-label="Starred">
        <Icon name="star" color="tone2" />
      </View>
    );
  }
  return word.hskLevel ? <HskTag word={word} /> : <RegisterTag word={word} />;
};

export const ResultRow = memo(({word, onOpen}) => (
  <WordRow word={word} onOpen={onOpen}>
    <Marker word={word} />
  </WordRow>
));
