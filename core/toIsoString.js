/** Formats `time`, a Date or milliseconds since the epoch, as ISO 8601 in UTC. */
export const toIsoString = time => new Date(time).toISOString();
