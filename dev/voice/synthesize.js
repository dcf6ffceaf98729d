import startEspeak from '@echogarden/espeak-ng-emscripten';

const WIDEST_PITCH_RANGE = 100;
// eSpeak gives 22,050 Hz. Played a little faster, it needs no resampling.
const RATE = 24000;

/** Speaks numbered pinyin syllables. */
export const loadSounds = async syllables => {
  const {eSpeakNGWorker: Synthesizer} = await startEspeak();
  const synthesizer = new Synthesizer();
  synthesizer.set_voice('cmn-Latn-pinyin');
  synthesizer.set_range(WIDEST_PITCH_RANGE);
  return syllables.map(syllable => {
    const pcm = [];
    synthesizer.synthesize(`${syllable}.`, part => void pcm.push(...part));
    return {
      samples: new Float32Array(pcm).map(sample => sample / 2 ** 15),
      rate: RATE,
    };
  });
};
