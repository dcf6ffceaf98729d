import dayjs from 'dayjs';

/** Formats the time of day as "9:30 am". */
export const formatTime = time => dayjs(time).format('h:mm a');
