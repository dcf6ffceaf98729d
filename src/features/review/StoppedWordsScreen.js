import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {restoredCard} from '../../../core/scheduler/index.js';
import {
  BackHeader,
  Button,
  Divider,
  ErrorView,
  LoadingView,
  Row,
  Screen,
  Sheet,
  StateView,
  Text,
  useBottomInset,
  WordRow,
} from '../../components/index.js';
import {size} from '../../theme/index.js';
import {saveMove} from './saveMove.js';
import {useStoppedCards} from './useStoppedCards.js';

const StoppedRow = ({card}) => (
  <Row gap={0}>
    <WordRow word={card.word} style={styles.word} />
    <Button
      kind="link"
      title="Resume"
      label={`Resume ${card.word.simplified}`}
      onPress={() => saveMove({card: restoredCard(card)})}
    />
  </Row>
);

const StoppedList = () => {
  const {data: cards, error, refetch} = useStoppedCards();
  const paddingBottom = size.gutter + useBottomInset();
  if (error) {
    return (
      <ErrorView
        title="Couldn't read your cards"
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (!cards) {
    return <LoadingView />;
  }
  return cards.length ? (
    <FlashList
      data={cards}
      keyExtractor={card => String(card.entryId)}
      renderItem={({item}) => <StoppedRow card={item} />}
      ListHeaderComponent={
        <Text variant="small" color="muted">
          These words stay out of your reviews. Resume one and it picks up where
          it left off.
        </Text>
      }
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{padding: size.gutter, paddingBottom}}
    />
  ) : (
    <StateView
      icon="checkmark"
      fill="mint"
      title="No stopped words"
      message="All of your words are back in review."
    />
  );
};

export const StoppedWordsScreen = () => (
  <Screen>
    <BackHeader title="Stopped words" twin="暂停" />
    <Sheet>
      <StoppedList />
    </Sheet>
  </Screen>
);

const styles = StyleSheet.create({word: {flex: 1}});
