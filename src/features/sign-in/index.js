import {WelcomeScreen} from './WelcomeScreen.js';

export const signInFeature = {screens: {Welcome: WelcomeScreen}};
