import {WordListScreen} from './WordListScreen.js';
import {WordListsScreen} from './WordListsScreen.js';

export const wordListsFeature = {
  screens: {WordLists: WordListsScreen, WordList: WordListScreen},
};
