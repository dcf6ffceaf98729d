import {workerData} from 'node:worker_threads';
import {createMp3Encoder} from 'wasm-media-encoders';
import {writeBatch} from './batchFile.js';
import {cleanRecording, shapeClip} from './shapeClip.js';

// With one constant format and no tags, clips can be joined byte for byte.
const FORMAT = {channels: 1, bitrate: 32, outputSampleRate: 24000};

const encoder = await createMp3Encoder();
const {loadSounds} = await import(workerData.loaderUrl);

const toMp3 = ({samples, rate}) => {
  encoder.configure({...FORMAT, sampleRate: rate});
  // The encoder reuses its buffer, so the first part is copied.
  return Buffer.concat([encoder.encode([samples]).slice(), encoder.finalize()]);
};

for (const {file, recipes} of workerData.batches) {
  const needed = [...new Set(recipes.flatMap(recipe => recipe.sources))];
  const sounds = (await loadSounds(needed)).map(cleanRecording);
  const soundOf = source => sounds[needed.indexOf(source)];
  writeBatch(
    file,
    recipes.map(({shape, sources}) =>
      toMp3(shapeClip(shape, sources.map(soundOf))),
    ),
  );
}
