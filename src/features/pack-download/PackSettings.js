import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {hasUpdate} from '../../../core/download/index.js';
import {Divider, ListRow} from '../../components/index.js';
import {cancelDownload, deletePack} from './actions.js';
import {formatPercent, formatSize} from './amounts.js';
import {useStatus} from './useStatus.js';

const createInstalledRow = ({pack, phase}) => {
  const {sizeBytes, version} = pack.installed;
  const description = `${formatSize(sizeBytes)} · ${version}`;
  const hasUnsupportedUpdate = phase === 'installed' && hasUpdate(pack);
  return {
    icon: 'checkmark-circle-outline',
    title: 'Installed',
    detail: hasUnsupportedUpdate
      ? `${description}. Update Cidou to get a newer one.`
      : description,
  };
};

const createDownloadRow = ({pack, summary, isUnderWay}) => {
  const row = {
    icon: 'cloud-download-outline',
    title: pack.installed ? 'Update dictionary' : 'Download dictionary',
  };
  if (isUnderWay) {
    return {...row, detail: summary, value: formatPercent(pack)};
  }
  return {...row, detail: pack.latest && formatSize(pack.latest.sizeBytes)};
};

const CANCEL_ROW = {
  icon: 'close-circle-outline',
  title: 'Cancel download',
  onPress: cancelDownload,
  children: null,
};

const DELETE_ROW = {
  icon: 'trash-outline',
  title: 'Delete dictionary pack',
  color: 'danger',
  onPress: deletePack,
  children: null,
};

/** The content of the dictionary's card in Settings. */
export const PackSettings = () => {
  const navigation = useNavigation();
  const status = useStatus();
  const {installed} = status.pack;
  const rows = [
    installed && createInstalledRow(status),
    status.phase !== 'installed' && createDownloadRow(status),
    status.isUnderWay && CANCEL_ROW,
    installed && DELETE_ROW,
  ].filter(Boolean);

  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.title}>
          {index > 0 && <Divider />}
          <ListRow onPress={() => navigation.navigate('Download')} {...row} />
        </View>
      ))}
    </View>
  );
};
