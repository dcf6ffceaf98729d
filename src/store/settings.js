import {createAccountStore} from './accountStore.js';

export const useSettings = createAccountStore(
  {
    contentWarnings: true,
    script: 'simplified',
    autoplay: false,
    dailyNewGoal: 10,
    studyHskLevel: null,
  },
  {name: 'settings'},
);

export const changeSettings = changes => useSettings.setState(changes);

/** 'simplified' or 'traditional': the field to show of any word or sentence. */
export const useScript = () => useSettings(state => state.script);

export const useIsConcealed = ({sensitive}) =>
  useSettings(state => state.contentWarnings && Boolean(sensitive));
