import {audioKeyOf, waysToSay} from '../../core/speech/index.js';

/** How many entries of a built pack can be said in full, and from one recording. */
export const countAudio = database => {
  const clips = new Set(
    database.prepare('SELECT name FROM audio_clips').pluck().all(),
  );
  const canSay = ways => ways.some(way => way.every(name => clips.has(name)));
  const keys = database
    .prepare('SELECT simplified, reading FROM entries')
    .all()
    .map(entry => audioKeyOf([entry]))
    .filter(Boolean);
  return {
    withAudio: keys.filter(key => waysToSay(key).every(canSay)).length,
    withWordRecording: keys.filter(key => clips.has(key)).length,
  };
};
