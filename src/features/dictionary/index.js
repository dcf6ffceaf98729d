import {EntryScreen} from './entry/EntryScreen.js';
import {SearchScreen} from './search/SearchScreen.js';

export const dictionaryFeature = {
  tab: {name: 'Dictionary', icon: 'search', component: SearchScreen},
  screens: {Entry: EntryScreen},
};
