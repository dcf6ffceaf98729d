import {useNavigation} from '@react-navigation/native';
import {
  Button,
  ErrorView,
  LoadingView,
  ScrollBody,
  StateView,
} from '../../components/index.js';
import {flushSync, useSyncStatus} from '../../services/sync/index.js';

/** Before a device's first sync, an empty phrasebook may only be one that has not come yet. */
export const EmptyPhrasebook = () => {
  const navigation = useNavigation();
  const {syncedAt, error} = useSyncStatus();

  if (syncedAt === null) {
    return error ? (
      <ErrorView
        title="Couldn't fetch your words yet"
        error={error}
        onRetry={flushSync}
      />
    ) : (
      <LoadingView message="Fetching your words…" />
    );
  }
  return (
    <ScrollBody>
      <StateView
        icon="star"
        fill="sun"
        title="Nothing starred yet"
        message="Tap the star on any word or sentence to keep it here. Starred words come first in your reviews.">
        <Button
          title="Look up a word"
          onPress={() => navigation.popTo('Home', {screen: 'Dictionary'})}
        />
        <Button
          kind="link"
          title="Import a list"
          onPress={() => navigation.navigate('ImportWords')}
        />
      </StateView>
    </ScrollBody>
  );
};
