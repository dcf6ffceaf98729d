import {MeScreen} from './MeScreen.js';
import {SessionsScreen} from './SessionsScreen.js';

export {formatDuration, formatPercent} from './formats.js';
export {LevelCard} from './LevelCard.js';
export {MODE_NAMES} from './modeNames.js';
export {StatTile, StatTiles} from './StatTiles.js';
export {TwoToneBar} from './TwoToneBar.js';
export {WeekCard} from './WeekCard.js';

export const progressFeature = {
  tab: {name: 'Me', icon: 'person', component: MeScreen},
  screens: {Sessions: SessionsScreen},
};
