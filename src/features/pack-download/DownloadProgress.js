import {StyleSheet, View} from 'react-native';
import {Notice, ProgressBar, Row, Text} from '../../components/index.js';
import {
  formatPercent,
  formatProgress,
  formatSize,
  shareOf,
  sizeOf,
} from './amounts.js';
import {useStatus} from './useStatus.js';

const figuresOf = ({pack, phase, isUnderWay}) => {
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
  const {phase, icon, message, aside, isError, isQuiet} = status;
  const {main, side, share} = figuresOf(status);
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
        fill={{installed: 'mint', failed: 'coral'}[phase]}
      />
      {isQuiet ? (
        <Text color="muted">{message}</Text>
      ) : (
        <Notice icon={icon} message={message} error={isError} />
      )}
      {aside && <Notice message={aside} />}
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {gap: 14},
  figures: {alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0},
});
