import {DEFAULT_SETTINGS} from '../../core/validation/settings.js';
import {now} from '../config/outside.js';
import {createAccountStore} from './accountStore.js';

/** `pendingChanges` maps each unsynced setting's name to `{changedAt}`. */
export const useSettings = createAccountStore(
  {...DEFAULT_SETTINGS, pendingChanges: {}},
  {name: 'settings'},
);

export const changeSettings = changes => {
  const pendingChanges = {...useSettings.getState().pendingChanges};
  for (const name of Object.keys(changes)) {
    pendingChanges[name] = {changedAt: now()};
  }
  useSettings.setState({...changes, pendingChanges});
};

/** 'simplified' or 'traditional': the field to show of any word or sentence. */
export const useScript = () => useSettings(state => state.script);

export const useIsConcealed = ({sensitive}) =>
  useSettings(state => state.contentWarnings && Boolean(sensitive));
