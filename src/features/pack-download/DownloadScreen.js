import {useEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  BackHeader,
  Screen,
  SetupSteps,
  Sheet,
  Text,
} from '../../components/index.js';
import {size} from '../../theme/index.js';
import {DownloadActions} from './DownloadActions.js';
import {downloader} from './downloader.js';
import {DownloadProgress} from './DownloadProgress.js';
import {PackContents} from './PackContents.js';

export const DownloadScreen = ({navigation}) => {
  const isSetup = !navigation.canGoBack();
  const handleLeave = () =>
    isSetup ? navigation.replace('Home') : navigation.goBack();

  useEffect(() => {
    downloader.checkLatest();
  }, []);

  return (
    <Screen>
      {isSetup ? (
        <View style={styles.steps}>
          <SetupSteps step="dictionary" />
        </View>
      ) : (
        <BackHeader title="Offline dictionary" twin="离线" />
      )}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.intro}>
          <Text role="heading" variant="title" bold>
            Take it with you
          </Text>
          <Text color="muted">
            One download, then lookup and audio work anywhere.
          </Text>
          <PackContents />
        </View>
        <Sheet style={styles.sheet}>
          <DownloadProgress />
        </Sheet>
      </ScrollView>
      <DownloadActions isSetup={isSetup} onLeave={handleLeave} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  steps: {padding: size.gutter, paddingBottom: 12},
  content: {flexGrow: 1},
  intro: {padding: size.gutter, paddingTop: 8, gap: size.gap},
  sheet: {
    flexBasis: 'auto',
    flexShrink: 0,
    padding: size.gutter,
    paddingTop: 28,
  },
});
