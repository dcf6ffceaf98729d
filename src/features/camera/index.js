import {CameraScreen} from './capture/CameraScreen.js';
import {restorePendingPhotos} from './pendingPhotos.js';
import {RecentScansScreen} from './recent/RecentScansScreen.js';
import {ScanResultScreen} from './result/ScanResultScreen.js';

export const cameraFeature = {
  tab: {name: 'Camera', icon: 'camera', component: CameraScreen},
  screens: {ScanResult: ScanResultScreen, RecentScans: RecentScansScreen},
  onAccountOpen: restorePendingPhotos,
};
