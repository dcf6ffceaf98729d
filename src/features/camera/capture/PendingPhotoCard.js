import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../../core/countOf.js';
import {Card, IconButton, Text, Touchable} from '../../../components/index.js';
import {confirm} from '../../../store/confirm.js';
import {beanCorners, size} from '../../../theme/index.js';
import {discardPhoto, usePendingPhotos} from '../pendingPhotos.js';

/** Offers a retry of the newest photo whose upload did not finish. */
export const PendingPhotoCard = () => {
  const navigation = useNavigation();
  const photos = usePendingPhotos(state => state.photos);
  const [photo] = photos;
  if (!photo) return null;

  const handleDiscard = async () => {
    const isConfirmed = await confirm({
      title: 'Discard this photo?',
      message: "It hasn't been translated yet.",
      confirmTitle: 'Discard',
      danger: true,
    });
    if (isConfirmed) discardPhoto(photo.uri);
  };

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('ScanResult', {photo})}>
        <Image
          key={photo.uri}
          source={{uri: photo.uri}}
          accessibilityLabel="Your photo"
          cachePolicy="none"
          style={styles.thumbnail}
          // Android can also purge the cache directory while the app runs.
          onError={() => discardPhoto(photo.uri)}
        />
        <View style={styles.texts}>
          <Text bold>{countOf(photos.length, 'photo')} waiting</Text>
          <Text variant="small" color="link">
            Tap to translate
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label="Discard the waiting photo"
        fill={null}
        color="muted"
        onPress={handleDiscard}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    marginHorizontal: size.gutter,
    marginBottom: size.gap,
  },
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  thumbnail: {...beanCorners(14), width: 48, height: 48},
  texts: {flex: 1},
});
