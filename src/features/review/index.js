import {ReviewSessionScreen} from './session/ReviewSessionScreen.js';
import {StoppedWordsScreen} from './StoppedWordsScreen.js';
import {ReviewScreen} from './today/ReviewScreen.js';

export const reviewFeature = {
  tab: {name: 'Review', icon: 'albums', component: ReviewScreen},
  screens: {
    ReviewSession: ReviewSessionScreen,
    StoppedWords: StoppedWordsScreen,
  },
};
