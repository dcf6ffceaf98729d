const WINDOW_MS = 5000;
const SHORTEST_SPAN_MS = 500;

const recent = (samples, now) =>
  samples.filter(({at}) => at >= now - WINDOW_MS && at <= now);

export const addSample = (samples, sample) => [
  ...recent(samples, sample.at),
  sample,
];

/** Bytes a second over the last few seconds, so it sinks in a silence. Null until it is known. */
export const speedOf = (samples, now) => {
  const window = recent(samples, now);
  if (window.length === 0) {
    return samples.length > 0 ? 0 : null;
  }
  const spanMs = now - window[0].at;
  const bytes = Math.max(0, window.at(-1).bytes - window[0].bytes);
  return spanMs < SHORTEST_SPAN_MS ? null : (bytes * 1000) / spanMs;
};
