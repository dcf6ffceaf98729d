import {CharacterScreen} from './CharacterScreen.js';

export const charactersFeature = {screens: {Character: CharacterScreen}};
