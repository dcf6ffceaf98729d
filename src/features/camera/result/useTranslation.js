import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {translatePhoto} from '../../../services/api/camera.js';
import {useOnline} from '../../../services/network.js';
import {useAccess} from '../../subscription/index.js';
import {discardPhoto, removePendingPhoto} from '../pendingPhotos.js';
import {addRecentScan} from '../recent/recentScans.js';

const uploadPhoto = async (uri, signal) => {
  const scan = await translatePhoto(uri, signal);
  if (scan.lines.length > 0) addRecentScan(scan);
  removePendingPhoto(uri);
  return scan;
};

/**
 * Uploads the photo at `uri` as soon as the user is online and entitled.
 * Unmounting aborts the request, and deletes the file only after a success.
 */
export const useTranslation = uri => {
  const isOnline = useOnline();
  const {hasAccess} = useAccess();
  const query = useQuery({
    queryKey: ['camera', 'translation', uri],
    queryFn: ({signal}) => uploadPhoto(uri, signal),
    enabled: isOnline && hasAccess,
    // 'static' also ignores invalidation, which would spend another scan.
    staleTime: 'static',
    gcTime: 0,
  });
  const {isSuccess} = query;
  useEffect(() => {
    if (isSuccess) return () => discardPhoto(uri);
  }, [isSuccess, uri]);
  return query;
};
