import {MPEGDecoder} from 'mpg123-decoder';

export const decodeMp3 = async bytes => {
  const decoder = new MPEGDecoder({enableGapless: false});
  await decoder.ready;
  const {channelData, sampleRate, errors} = decoder.decode(bytes);
  decoder.free();
  return {samples: channelData[0], rate: sampleRate, errors};
};

const likeness = (samples, start, lag, size) => {
  let [product, energy] = [0, 0];
  for (let index = start; index < start + size; index++) {
    product += samples[index] * samples[index + lag];
    energy += (samples[index] ** 2 + samples[index + lag] ** 2) / 2;
  }
  return energy / size < 1e-3 ? 0 : product / energy;
};

/** The pitch in hertz of each voiced 20 ms, by autocorrelation. */
export const pitchContour = ({samples, rate}) => {
  const size = rate / 50;
  const shortest = Math.floor(rate / 500);
  const pitches = [];
  for (let start = 0; start + 2 * size < samples.length; start += size) {
    const scores = Array.from({length: rate / 60 - shortest}, (_, step) =>
      likeness(samples, start, shortest + step, size),
    );
    const best = Math.max(...scores);
    const step = scores.findIndex(
      (score, at) => score > best * 0.9 && !(scores[at + 1] > score),
    );
    if (best > 0.7) {
      pitches.push(Math.round(rate / (shortest + step)));
    }
  }
  return pitches;
};
