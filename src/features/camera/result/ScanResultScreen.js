import {Gate} from '../../subscription/index.js';
import {ScanView} from './ScanView.js';
import {UploadStatus} from './UploadStatus.js';
import {useTranslation} from './useTranslation.js';

const NewScan = ({photo}) => {
  const query = useTranslation(photo.uri);
  return (
    <Gate feature="camera">
      <ScanView scan={query.data} photo={photo}>
        <UploadStatus query={query} />
      </ScanView>
    </Gate>
  );
};

/** `route.params` is `{photo}` to translate a photo, or `{scan}` to show a saved scan. */
export const ScanResultScreen = ({route}) => {
  const {photo, scan} = route.params;
  if (photo) return <NewScan photo={photo} />;
  return (
    <Gate feature="camera">
      <ScanView scan={scan} />
    </Gate>
  );
};
