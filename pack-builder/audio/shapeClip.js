import {
  amplify,
  crossfade,
  durationOf,
  fade,
  FRAME,
  hasten,
  highPass,
  levelsOf,
  lowPass,
  peakOf,
  slice,
} from './signal.js';

const LOUDEST_FRAME = 0.25;
const LOUDEST_SAMPLE = 0.9;
const NEUTRAL_GAIN = 0.55;
const PAUSE = {samples: new Float32Array(4800), rate: 24000};

const decibels = value => 10 ** (value / 20);

/** The last frame from `start` that is above `floor`, across gaps up to `gap`. */
const reach = (levels, start, step, floor, gap) => {
  let edge = start;
  for (let at = start; at in levels; at += step) {
    if (Math.abs(at - edge) * FRAME > gap) {
      break;
    }
    edge = levels[at] > floor ? at : edge;
  }
  return edge;
};

/** Cuts a recording to its speech, leaving out rumble and distant clicks. */
const trim = recording => {
  const sound = highPass(highPass(recording, 70), 70);
  const levels = levelsOf(sound);
  const peak = Math.max(...levels);
  const noise = levels.toSorted((a, b) => a - b)[levels.length >> 2];
  const faint = Math.min(
    Math.max(peak * decibels(-34), noise * decibels(10)),
    peak * decibels(-22),
  );
  // First take in quiet syllables beyond a stop, then soft consonants.
  const widen = (start, step) => {
    const edge = reach(levels, start, step, peak * decibels(-22), 0.2);
    return reach(levels, edge, step, faint, 0.02) * FRAME;
  };
  const isLoud = level => level > peak * decibels(-12);
  return slice(
    sound,
    widen(levels.findIndex(isLoud), -1) - 2 * FRAME,
    widen(levels.findLastIndex(isLoud), 1) + 2 * FRAME,
  );
};

const level = sound =>
  amplify(
    sound,
    Math.min(
      LOUDEST_FRAME / Math.max(...levelsOf(sound)),
      LOUDEST_SAMPLE / peakOf(sound),
    ),
  );

export const cleanRecording = recording => level(trim(recording));

/** When the voice starts, after any hiss or puff of the first consonant. */
const voiceOnset = sound => {
  const levels = levelsOf(lowPass(lowPass(sound, 500), 500));
  const peak = Math.max(...levels);
  return levels.findIndex(each => each > peak * decibels(-10)) * FRAME;
};

/** The moment at which a share of the voiced part has passed. */
const throughVoice = (sound, share) => {
  const onset = voiceOnset(sound);
  return onset + (durationOf(sound) - onset) * share;
};

const firstPart = (sound, share) => slice(sound, 0, throughVoice(sound, share));

const SHAPES = {
  whole: sound => sound,
  short: sound => hasten(sound, Math.max(0.26, durationOf(sound) * 0.55)),
  // Inside a phrase a third tone falls and does not rise again.
  halfThird: sound => hasten(firstPart(sound, 0.55), 0.26),
  neutral: sound =>
    amplify(level(hasten(firstPart(sound, 0.5), 0.18)), NEUTRAL_GAIN),
};

const glide = (first, second) =>
  crossfade(
    firstPart(first, 0.55),
    slice(second, throughVoice(second, 0.4)),
    0.04,
  );

/** One clip from clean recordings: a second one is an ending, such as erhua. */
export const shapeClip = (shape, recordings) => {
  if (shape === 'pause') {
    return PAUSE;
  }
  const parts = recordings.map(SHAPES[shape]);
  return fade(parts.reduce(glide), 0.005, 0.025);
};
