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

const leaveTitleOf = ({state, installed}) => {
  if (state === 'downloading' || state === 'verifying') {
    return 'Continue while it downloads';
  }
  return installed ? 'Not now' : 'Skip and search online';
};

export const DownloadActions = ({isSetup, onLeave}) => {
  const phase = usePack(phaseOf);
  const leaveTitle = usePack(leaveTitleOf);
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
