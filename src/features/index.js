import {cameraFeature} from './camera/index.js';
import {charactersFeature} from './characters/index.js';
import {dictionaryFeature} from './dictionary/index.js';
import {onboardingFeature} from './onboarding/index.js';
import {packDownloadFeature} from './pack-download/index.js';
import {partnersFeature} from './partners/index.js';
import {phrasebookFeature} from './phrasebook/index.js';
import {profileFeature} from './profile/index.js';
import {progressFeature} from './progress/index.js';
import {reviewFeature} from './review/index.js';
import {settingsFeature} from './settings/index.js';
import {signInFeature} from './sign-in/index.js';
import {subscriptionFeature} from './subscription/index.js';
import {tutorFeature} from './tutor/index.js';
import {wordListsFeature} from './word-lists/index.js';

/**
 * What each feature adds to the app, all of it optional:
 * - `tab`: `{name, icon, component}`, shown in the order of this list.
 * - `screens`: components by route name.
 * - `onLaunch()`: awaited before the first screen.
 * - `onAccountOpen(user)`: awaited before an account shows; gives its stop function.
 * Neither hook may wait for the network.
 */
export const features = [
  dictionaryFeature,
  reviewFeature,
  tutorFeature,
  cameraFeature,
  progressFeature,
  charactersFeature,
  onboardingFeature,
  packDownloadFeature,
  partnersFeature,
  phrasebookFeature,
  profileFeature,
  settingsFeature,
  signInFeature,
  subscriptionFeature,
  wordListsFeature,
];
