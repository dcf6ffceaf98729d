import {AboutScreen} from './about/AboutScreen.js';
import {SettingsScreen} from './SettingsScreen.js';
import {startSettingsSync} from './settingsSync.js';

export const settingsFeature = {
  screens: {Settings: SettingsScreen, About: AboutScreen},
  onAccountOpen: startSettingsSync,
};
