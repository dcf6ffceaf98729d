import {useQuery} from '@tanstack/react-query';
import {MAX_RECENT_SCANS} from '../../../../core/validation/camera.js';
import {deleteScan, getScans} from '../../../services/api/camera.js';
import {createAccountStore} from '../../../store/accountStore.js';

/** A copy of the server's list, persisted so that scans are readable offline. */
export const useRecentScans = createAccountStore(
  {scans: []},
  {name: 'recentScans'},
);

export const addRecentScan = ({id, createdAt, lines}) =>
  useRecentScans.setState(({scans}) => ({
    scans: [{id, createdAt, lines}, ...scans].slice(0, MAX_RECENT_SCANS),
  }));

export const deleteRecentScan = async id => {
  await deleteScan(id);
  useRecentScans.setState(({scans}) => ({
    scans: scans.filter(scan => scan.id !== id),
  }));
};

/** Replaces the persisted copy with the server's list on mount. */
export const useRecentScansRefresh = () =>
  useQuery({
    queryKey: ['camera', 'scans'],
    queryFn: async ({signal}) => {
      const scans = await getScans(signal);
      useRecentScans.setState({scans});
      return scans;
    },
    gcTime: 0,
  });
