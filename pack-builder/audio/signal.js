// A sound is `{samples, rate}`; every time here is in seconds. The loops are
// written out because a callback for each sample triples the build's time.

export const FRAME = 0.01;

export const durationOf = ({samples, rate}) => samples.length / rate;

export const slice = ({samples, rate}, from, to = Infinity) => ({
  samples: samples.slice(
    Math.max(0, Math.round(from * rate)),
    Math.round(to * rate),
  ),
  rate,
});

export const amplify = ({samples, rate}, gain) => {
  const output = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    output[index] = samples[index] * gain;
  }
  return {samples: output, rate};
};

const filter = ({samples, rate}, hertz, keepsLow) => {
  const share = 1 - Math.exp((-2 * Math.PI * hertz) / rate);
  const output = new Float32Array(samples.length);
  let low = 0;
  for (let index = 0; index < samples.length; index++) {
    low += share * (samples[index] - low);
    output[index] = keepsLow ? low : samples[index] - low;
  }
  return {samples: output, rate};
};

export const lowPass = (sound, hertz) => filter(sound, hertz, true);
export const highPass = (sound, hertz) => filter(sound, hertz, false);

export const fade = ({samples, rate}, fadeIn, fadeOut) => {
  const output = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const left = samples.length - 1 - index;
    const gain = Math.min(index / fadeIn, left / fadeOut) / rate;
    output[index] = samples[index] * Math.min(1, gain);
  }
  return {samples: output, rate};
};

export const peakOf = ({samples}) => {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
};

/** The RMS level of each frame. */
export const levelsOf = ({samples, rate}) => {
  const size = FRAME * rate;
  return Array.from({length: Math.floor(samples.length / size)}, (_, frame) => {
    const start = Math.floor(frame * size);
    let energy = 0;
    for (let index = start; index + 1 <= start + size; index++) {
      energy += samples[index] * samples[index];
    }
    return Math.sqrt(energy / size);
  });
};

/** The start within `reach` of `around` where `samples` best continue `pattern`. */
const bestFit = (pattern, samples, around, reach) => {
  const last = Math.min(around + reach, samples.length - pattern.length);
  let best = {start: Math.max(0, last), score: -Infinity};
  for (let start = Math.max(0, around - reach); start <= last; start += 2) {
    let score = 0;
    for (let index = 0; index < pattern.length; index += 4) {
      score += pattern[index] * samples[start + index];
    }
    best = score > best.score ? {start, score} : best;
  }
  return best.start;
};

const blendInto = (target, at, source, overlap) => {
  const length = Math.min(source.length, target.length - at);
  for (let index = 0; index < length; index++) {
    const share = Math.min(1, index / overlap);
    target[at + index] += (source[index] - target[at + index]) * share;
  }
};

// Longer than one period of a speaking voice, so that a fit is always in reach.
const GRAIN = 0.012;

/** Shortens a sound and keeps its pitch (waveform-similarity overlap-add). */
export const hasten = (sound, duration) => {
  const {samples, rate} = sound;
  const speed = durationOf(sound) / duration;
  if (speed <= 1) {
    return sound;
  }
  const grain = Math.round(GRAIN * rate);
  const output = samples.slice(0, Math.round(duration * rate));
  for (let at = grain; at < output.length; at += grain) {
    const pattern = output.subarray(at, at + grain);
    const start = bestFit(pattern, samples, Math.round(at * speed), grain >> 1);
    blendInto(output, at, samples.subarray(start, start + 2 * grain), grain);
  }
  return {samples: output, rate};
};

/** Glides from the end of one sound into another, with their waves in step. */
export const crossfade = (first, second, seconds) => {
  const {rate} = first;
  if (second.rate !== rate) {
    throw new Error('Sounds with different sample rates cannot be joined.');
  }
  const overlap = Math.min(Math.round(seconds * rate), first.samples.length);
  const at = first.samples.length - overlap;
  const reach = Math.round(GRAIN * rate);
  const rest = second.samples.subarray(
    bestFit(first.samples.subarray(at), second.samples, 0, reach),
  );
  const samples = new Float32Array(at + Math.max(overlap, rest.length));
  samples.set(first.samples);
  blendInto(samples, at, rest, overlap);
  return {samples, rate};
};
