export const wordListsFeature = {};
