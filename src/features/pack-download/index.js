export const packDownloadFeature = {screens: {Download: () => null}};
export const PackStrip = () => null;
