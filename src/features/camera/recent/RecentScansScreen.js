import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_RECENT_SCANS} from '../../../../core/validation/camera.js';
import {
  BackHeader,
  Button,
  Divider,
  ErrorView,
  LoadingView,
  Screen,
  ScrollBody,
  Sheet,
  StateView,
  Text,
} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {Gate} from '../../subscription/index.js';
import {useRecentScans, useRecentScansRefresh} from './recentScans.js';
import {ScanRow} from './ScanRow.js';

const RETENTION_NOTE = `The text of your last ${MAX_RECENT_SCANS} scans is kept here. Photos are not kept.`;

const ScanList = () => {
  const navigation = useNavigation();
  const scans = useRecentScans(state => state.scans);
  const {error, isPending, refetch} = useRecentScansRefresh();
  if (scans.length > 0) {
    return (
      <>
        {scans.map(scan => (
          <Fragment key={scan.id}>
            <ScanRow
              scan={scan}
              onPress={() => navigation.navigate('ScanResult', {scan})}
            />
            <Divider />
          </Fragment>
        ))}
        <Text variant="small" color="muted" center style={styles.note}>
          {RETENTION_NOTE}
        </Text>
      </>
    );
  }
  if (isPending) {
    return <LoadingView />;
  }
  if (error) {
    return (
      <ErrorView
        title="Couldn't load your scans"
        error={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <StateView
      icon="scan-outline"
      title="No scans yet"
      message={RETENTION_NOTE}>
      <Button
        title="Take a photo"
        icon="camera"
        onPress={() => navigation.goBack()}
      />
    </StateView>
  );
};

export const RecentScansScreen = () => (
  <Gate feature="camera">
    <Screen>
      <BackHeader title="Recent scans" twin="最近" />
      <Sheet>
        <ScrollBody style={styles.body}>
          <ScanList />
        </ScrollBody>
      </Sheet>
    </Screen>
  </Gate>
);

const styles = StyleSheet.create({
  body: {gap: 0},
  note: {marginTop: size.gutter},
});
