const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** Doubles with each setback in a row. The jitter keeps devices from returning together. */
export const backoffDelay = (setbacks, random) =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (setbacks - 1)) *
  (0.5 + random() / 2);

/** A Retry-After header, in seconds or as a date, as milliseconds from now. */
export const retryAfterMs = (headers, now) => {
  const value = headers.get('Retry-After') ?? '';
  // The server's own date is right even when the device's clock is not.
  const delay = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - (Date.parse(headers.get('Date')) || now);
  return delay > 0 ? Math.min(delay, LONGEST_RETRY_AFTER_MS) : 0;
};
