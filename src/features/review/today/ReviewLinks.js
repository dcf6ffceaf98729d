import {useNavigation} from '@react-navigation/native';
import {hskTitle, ListRow} from '../../../components/index.js';
import {RowsCard} from '../../../components/RowsCard.js';
import {useHasHskLevels} from '../../../services/dictionary.js';
import {useSettings} from '../../../store/settings.js';
import {useStoppedCards} from '../useStoppedCards.js';

const NewWordsRow = () => {
  const navigation = useNavigation();
  const hskLevel = useSettings(state => state.studyHskLevel);
  const hasHskLevels = useHasHskLevels();
  if (!hasHskLevels) {
    return (
      <ListRow
        icon="search-outline"
        title="Choose your next words"
        detail="Stars come before common words"
        onPress={() => navigation.navigate('Dictionary')}
      />
    );
  }
  return (
    <ListRow
      icon="library-outline"
      title="New words"
      detail={`Your stars, then ${hskLevel ? hskTitle(hskLevel) : 'common words'}`}
      onPress={() => navigation.navigate('WordLists')}
    />
  );
};

export const ReviewLinks = ({starCount}) => {
  const navigation = useNavigation();
  const stoppedCount = useStoppedCards().data?.length;
  return (
    <RowsCard>
      <NewWordsRow />
      {starCount > 0 && (
        <ListRow
          icon="star-outline"
          title="Review starred words"
          value={starCount}
          onPress={() => navigation.navigate('ReviewSession', {starred: true})}
        />
      )}
      {stoppedCount > 0 && (
        <ListRow
          icon="pause-circle-outline"
          title="Stopped words"
          value={stoppedCount}
          onPress={() => navigation.navigate('StoppedWords')}
        />
      )}
    </RowsCard>
  );
};
