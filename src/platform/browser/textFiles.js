export const textFiles = {};
