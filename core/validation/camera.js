export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_SCANS_PER_DAY = 100;
export const MAX_RECENT_SCANS = 20;
