import {http} from '../http/index.js';

export const postOnboarding = async answers =>
  (await http.post('/me/onboarding', answers)).data;
