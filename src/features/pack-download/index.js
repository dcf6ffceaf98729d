import {downloadWhileSignedIn, launchDownloader} from './downloader.js';
import {DownloadScreen} from './DownloadScreen.js';

export {PackSettings} from './PackSettings.js';
export {PackStrip} from './PackStrip.js';

export const packDownloadFeature = {
  screens: {Download: DownloadScreen},
  onLaunch: launchDownloader,
  onAccountOpen: downloadWhileSignedIn,
};
