import {ProfileScreen} from './ProfileScreen.js';

export const profileFeature = {screens: {Profile: ProfileScreen}};
