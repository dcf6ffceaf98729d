import {readFileSync} from 'node:fs';
import {MPEGDecoder} from 'mpg123-decoder';

/** Decodes MP3 files with one decoder, since starting one is slow. */
export const loadSounds = async paths => {
  const decoder = new MPEGDecoder({enableGapless: false});
  await decoder.ready;
  try {
    return paths.map(path => {
      const {channelData, sampleRate} = decoder.decode(readFileSync(path));
      if (!channelData[0]?.length) {
        throw new Error(`${path} is not a playable recording.`);
      }
      return {samples: channelData[0], rate: sampleRate};
    });
  } finally {
    decoder.free();
  }
};
