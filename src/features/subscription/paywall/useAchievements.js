export const useAchievements = () => null;
