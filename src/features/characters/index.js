export const charactersFeature = {};
