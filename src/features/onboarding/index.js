export const onboardingFeature = {screens: {Onboarding: () => null}};
