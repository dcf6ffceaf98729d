import {OnboardingScreen} from './OnboardingScreen.js';

export const onboardingFeature = {screens: {Onboarding: OnboardingScreen}};
