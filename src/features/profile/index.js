export const profileFeature = {};
