import {OnboardingScreen} from './OnboardingScreen.js';

export {GoalChoice} from './GoalChoice.js';

export const onboardingFeature = {screens: {Onboarding: OnboardingScreen}};
