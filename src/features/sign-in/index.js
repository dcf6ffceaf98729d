export const signInFeature = {screens: {Welcome: () => null}};
