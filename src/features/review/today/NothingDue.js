import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {countOf} from '../../../../core/countOf.js';
import {daysBetween, localDateOf} from '../../../../core/progress/index.js';
import {Button, Card, StateView} from '../../../components/index.js';

const EXTRA_WORDS = 5;

const messageOf = ({answeredCount, nextDue}, today) => {
  const wait = nextDue && daysBetween(today, localDateOf(nextDue));
  const when = wait > 1 ? `in ${countOf(wait, 'day')}` : 'tomorrow';
  return [
    answeredCount > 0 && `You did ${countOf(answeredCount, 'review')} today.`,
    nextDue && `Your next card is due ${when}.`,
  ]
    .filter(Boolean)
    .join(' ');
};

export const NothingDue = ({plan, today}) => {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <StateView
        icon="checkmark-done"
        fill="mint"
        title="Nothing due — star words or add new ones"
        message={messageOf(plan, today)}>
        {!plan.needsDictionary && (
          <Button
            title={`Add ${EXTRA_WORDS} new words`}
            icon="add"
            onPress={() =>
              navigation.navigate('ReviewSession', {extraNew: EXTRA_WORDS})
            }
          />
        )}
        <Button
          kind="link"
          title="Find words to star"
          onPress={() => navigation.navigate('Dictionary')}
        />
      </StateView>
    </Card>
  );
};

const styles = StyleSheet.create({card: {padding: 0, paddingTop: 8}});
