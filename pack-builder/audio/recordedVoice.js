import {hash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {audioKeyOf} from '../../core/speech/index.js';

const COLLECTION = {
  licence: 'CC BY-SA 3.0',
  url: 'https://github.com/hugolpz/audio-cmn',
};

const CREDITS = [
  {
    id: 'audio-cmn-words',
    name: 'Shtooka Mandarin recordings',
    what: 'Spoken words, trimmed and joined',
    by: 'Yue Tan',
    ...COLLECTION,
  },
  {
    id: 'audio-cmn-syllables',
    name: 'audio-cmn',
    what: 'Spoken syllables, trimmed and joined',
    by: 'Chen Wang, with Hugo Lopez and Nicolas Vion',
    ...COLLECTION,
  },
];

/** `[name, path]` for the files of a folder whose name fits the pattern. */
const listRecordings = (folder, pattern) =>
  readdirSync(folder)
    .sort()
    .filter(file => pattern.test(file))
    .map(file => [pattern.exec(file)[1], join(folder, file)]);

/** A file is named by characters only, so it is used when they have one reading. */
const wordsByKey = (recordings, entries) => {
  const keysOfSpelling = new Map(recordings.map(([name]) => [name, new Set()]));
  for (const entry of entries) {
    keysOfSpelling.get(entry.simplified)?.add(audioKeyOf([entry]));
  }
  return new Map(
    recordings
      .map(([name, path]) => [[...keysOfSpelling.get(name)], path])
      .filter(([keys]) => keys.length === 1)
      .map(([[key], path]) => [key, path]),
  );
};

/** Yue Tan's words and characters, with Chen Wang's syllables for the rest. */
export const recordedVoice = sourcesDirectory => ({
  id: 'audio-cmn',
  credits: CREDITS,
  batchCount: 256,
  loaderUrl: new URL('loadRecordings.js', import.meta.url).href,
  fingerprintOf: path => hash('sha1', readFileSync(path)),
  catalogue: entries => {
    const folder = name => join(sourcesDirectory, 'audio-cmn', '64k', name);
    const words = wordsByKey(
      listRecordings(folder('hsk'), /^cmn-(\p{Script=Han}+)\.mp3$/u),
      entries,
    );
    // The collection's fifth-tone files are stray conversation.
    const syllables = listRecordings(
      folder('syllabs'),
      /^cmn-_?([a-z]+[1-4])\.mp3$/,
    ).map(([name, path]) => [name.replace(/^([jqxy])v/, '$1u'), path]);
    return {words, speakers: [words, new Map(syllables)]};
  },
});
