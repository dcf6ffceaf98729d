import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {countOf} from '../../../core/countOf.js';
import {Button, Card, Tag, WordRow} from '../../components/index.js';
import {CardTitle} from './CardTitle.js';
import {useProgress} from './queries.js';

const WORDS_SHOWN = 5;

export const MostMissedCard = () => {
  const navigation = useNavigation();
  const {data: cards = []} = useProgress('mostMissed', WORDS_SHOWN);
  if (!cards.length) {
    return null;
  }
  const entryIds = cards.map(card => card.entryId);
  return (
    <Card>
      <CardTitle title="Most missed" twin="易错" />
      <View>
        {cards.map(({entryId, word, lapses}) => (
          <WordRow key={entryId} word={word}>
            <Tag title={countOf(lapses, 'time')} />
          </WordRow>
        ))}
      </View>
      <Button
        kind="secondary"
        title="Practise these words"
        onPress={() => navigation.navigate('ReviewSession', {entryIds})}
      />
    </Card>
  );
};
