import {StyleSheet, View} from 'react-native';
import {Notice, ProgressBar, Row, Text} from '../../components/index.js';
import {
  formatPercent,
  formatProgress,
  formatSize,
  shareOf,
  sizeOf,
} from './amounts.js';
import {KeepAwake} from './KeepAwake.js';
import {useStatus} from './useStatus.js';

const FILL_BY_PHASE = {installed: 'mint', failed: 'coral'};

// Auto-lock suspends the app on iOS, which would stop a download that the user is watching.
const KEEP_AWAKE_PHASES = [
  'downloading',
  'retrying',
  'verifying',
  'installing',
];

const getFigures = ({pack, phase, isUnderWay}) => {
  if (isUnderWay) {
    return {
      main: formatPercent(pack),
      side: formatProgress(pack),
      share: shareOf(pack),
    };
  }
  if (phase === 'installed') {
    return {
      main: 'Ready',
      side: formatSize(pack.installed.sizeBytes),
      share: 1,
    };
  }
  return sizeOf(pack)
    ? {main: formatSize(sizeOf(pack)), side: 'to download', share: 0}
    : {main: '0%', side: '', share: 0};
};

export const DownloadProgress = () => {
  const status = useStatus();
  const {phase, icon, message, detail, restartMessage} = status;
  const {main, side, share} = getFigures(status);
  return (
    <View style={styles.progress}>
      <Row wrap style={styles.figures}>
        <Text variant="display" bold>
          {main}
        </Text>
        <Text color="muted">{side}</Text>
      </Row>
      <ProgressBar
        label="Dictionary download"
        share={share}
        fill={FILL_BY_PHASE[phase]}
      />
      {message && (
        <Notice icon={icon} message={message} error={phase === 'failed'} />
      )}
      {detail && <Text color="muted">{detail}</Text>}
      {restartMessage && <Notice message={restartMessage} />}
      {KEEP_AWAKE_PHASES.includes(phase) && <KeepAwake />}
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {gap: 14},
  figures: {alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0},
});
