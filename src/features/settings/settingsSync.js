import {createSyncLoop} from '../../../core/sync/index.js';
import {MAX_CHANGE_AGE_MS} from '../../../core/validation/settings.js';
import {now} from '../../config/outside.js';
import {getSettings, patchSettings} from '../../services/api/settings.js';
import {onForeground} from '../../services/foreground.js';
import {onReconnect} from '../../services/network.js';
import {useSettings} from '../../store/settings.js';

const createPatch = settings => {
  const patch = {ageMs: {}};
  for (const [name, {changedAt}] of Object.entries(settings.pendingChanges)) {
    patch[name] = settings[name];
    patch.ageMs[name] = Math.min(
      Math.max(now() - changedAt, 0),
      MAX_CHANGE_AGE_MS,
    );
  }
  return patch;
};

/** Sends pending changes and adopts the server's settings, except those changed during the request. */
export const syncSettings = async () => {
  const sent = useSettings.getState();
  const hasChanges = Object.keys(sent.pendingChanges).length > 0;
  const serverSettings = hasChanges
    ? await patchSettings(createPatch(sent))
    : await getSettings();

  const current = useSettings.getState();
  const merged = {...serverSettings, pendingChanges: {}};
  for (const [name, change] of Object.entries(current.pendingChanges)) {
    if (change !== sent.pendingChanges[name]) {
      merged[name] = current[name];
      merged.pendingChanges[name] = change;
    }
  }
  useSettings.setState(merged);
};

/** Keeps the open account's settings synced. Returns the function that stops it. */
export const startSettingsSync = () => {
  const loop = createSyncLoop({sync: syncSettings});
  const subscriptions = [
    onReconnect(loop.runNow),
    onForeground(loop.runNow),
    useSettings.subscribe(({pendingChanges}) => {
      if (Object.keys(pendingChanges).length > 0) {
        loop.runSoon();
      }
    }),
  ];
  loop.runNow();
  return () => {
    loop.stop();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
};
