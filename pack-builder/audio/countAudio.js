import {audioKeyOf, waysToSay} from '../../core/speech/index.js';

/** Returns predicates on an audio key for the clips in `database`. */
export const createAudioChecker = database => {
  const clipNames = new Set(
    database.prepare('SELECT name FROM audio_clips').pluck().all(),
  );
  const hasClip = name => clipNames.has(name);
  const canPlayWord = alternatives =>
    alternatives.some(names => names.every(hasClip));
  const canPlay = audioKey =>
    audioKey !== '' && waysToSay(audioKey).every(canPlayWord);
  return {hasClip, canPlay};
};

/** Counts the entries that are fully playable, and those with a whole-word recording. */
export const countAudio = database => {
  const {hasClip, canPlay} = createAudioChecker(database);
  const audioKeys = database
    .prepare('SELECT simplified, reading FROM entries')
    .all()
    .map(entry => audioKeyOf([entry]));
  return {
    withAudio: audioKeys.filter(canPlay).length,
    withWordRecording: audioKeys.filter(hasClip).length,
  };
};
