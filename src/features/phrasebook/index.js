export const phrasebookFeature = {};
export const StarButton = () => null;
export const useIsStarred = () => false;
export const useStarCount = () => 0;
