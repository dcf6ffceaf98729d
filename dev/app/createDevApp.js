import {createApp} from '../../App.js';

export const createDevApp = ({platform, apiUrl}) =>
  createApp({platform, apiUrl});
