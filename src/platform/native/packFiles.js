export const packFiles = {};
