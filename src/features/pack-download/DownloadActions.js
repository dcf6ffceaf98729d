import {phaseOf} from '../../../core/download/index.js';
import {Button, Footer} from '../../components/index.js';
import {useColors} from '../../theme/index.js';
import {allowMobileData, pauseDownload, startDownload} from './actions.js';
import {usePack} from './downloader.js';
import {useSingleTap} from './useSingleTap.js';

const PAUSE = {
  title: 'Pause',
  icon: 'pause',
  kind: 'secondary',
  action: pauseDownload,
};

const MAIN_BUTTONS = {
  none: {title: 'Download', icon: 'arrow-down', action: startDownload},
  update: {title: 'Update', icon: 'arrow-down', action: startDownload},
  paused: {title: 'Resume', icon: 'play', action: startDownload},
  failed: {title: 'Retry', icon: 'refresh', action: startDownload},
  wifi: {title: 'Use mobile data', icon: 'cellular', action: allowMobileData},
  verifying: {title: 'Almost there', kind: 'secondary', busy: true},
  installing: {title: 'Almost there', kind: 'secondary', busy: true},
};

const getLeaveTitle = pack => {
  if (phaseOf(pack) === 'downloading') {
    return 'Continue while it downloads';
  }
  if (pack.state === 'downloading' || pack.state === 'verifying') {
    return 'Continue in the meantime';
  }
  const canSearchOnline = !pack.installed && pack.conditions.online;
  return canSearchOnline ? 'Skip and search online' : 'Not now';
};

export const DownloadActions = ({isSetup, onLeave}) => {
  const phase = usePack(phaseOf);
  const leaveTitle = usePack(getLeaveTitle);
  const isDone = phase === 'installed';
  const {action, ...button} = isDone
    ? {title: isSetup ? 'Start looking up words' : 'Done', action: onLeave}
    : (MAIN_BUTTONS[phase] ?? PAUSE);
  const handlePress = useSingleTap(action, pauseDownload);

  return (
    <Footer style={{backgroundColor: useColors().card}}>
      <Button {...button} onPress={handlePress} />
      {!isDone && <Button kind="link" title={leaveTitle} onPress={onLeave} />}
    </Footer>
  );
};
