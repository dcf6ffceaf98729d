export const partnersFeature = {};
