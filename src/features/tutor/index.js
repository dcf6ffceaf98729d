export const tutorFeature = {};
