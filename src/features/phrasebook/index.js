import {closeStudy, openStudy} from '../../services/study/index.js';
import {watchStarredIds} from '../../services/study/stars.js';
import {startSync} from '../../services/sync/index.js';
import {ImportScreen} from './import/ImportScreen.js';
import {PhrasebookScreen} from './PhrasebookScreen.js';

export {useIsStarred} from './starActions.js';
export {StarButton} from './StarButton.js';
export {SyncStatus} from './SyncStatus.js';

export const phrasebookFeature = {
  screens: {Phrasebook: PhrasebookScreen, ImportWords: ImportScreen},
  onAccountOpen: async user => {
    const store = await openStudy(user.id);
    const stops = [
      await watchStarredIds(user.id),
      await startSync(store),
      closeStudy,
    ];
    return () => stops.forEach(stop => stop());
  },
};
