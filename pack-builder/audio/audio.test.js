import assert from 'node:assert/strict';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import {createMp3Encoder} from 'wasm-media-encoders';
import {
  audioKeyOf,
  readAudio,
  SPELLING_SYLLABLES,
  syllablesOf,
} from '../../core/speech/index.js';
import {connectSync} from '../../core/sql/index.js';
import {decodeMp3, pitchContour} from '../../test/support/sound.js';
import {countAudio, encodeAudio, recordedVoice, writeClips} from './index.js';
import {durationOf, levelsOf} from './signal.js';

// The recordings are hums. Their pitch tells the speaker and the tone.
const RATE = 24000;
const WORD_SPEAKER = 320;
const SYLLABLE_SPEAKER = 150;
const CONTOURS = {1: [1.2, 1.2], 2: [1, 1.3], 3: [1, 0.8, 1.1], 4: [1.3, 0.9]};

const ENTRIES = [
  ['妈', 'ma1'],
  ['妈妈', 'ma1 ma5'],
  ['你', 'ni3'],
  ['好', 'hao3'],
  ['好', 'hao4'],
  ['你好', 'ni3 hao3'],
  ['好妈', 'hao3 ma1'],
  ['玩儿', 'wan2 r5'],
  ['不', 'bu4'],
  ['一', 'yi1'],
  ['𰻝', 'biang2'],
  ['yyds', 'y y d s'],
].map(([simplified, reading]) => ({simplified, reading}));

const root = mkdtempSync(join(tmpdir(), 'cidou-audio-'));
let database;

const hum = (hertz, contour) => {
  const samples = new Float32Array(RATE * 1.2);
  const length = RATE / 2;
  let phase = 0;
  for (let index = 0; index < length; index++) {
    const place = (index / length) * (contour.length - 1);
    const [from, to] = contour.slice(Math.floor(place));
    phase += (2 * Math.PI * hertz * (from + (to - from) * (place % 1))) / RATE;
    samples[RATE / 3 + index] = 0.1 * Math.sin(phase);
  }
  return samples;
};

const writeRecordings = async () => {
  const encoder = await createMp3Encoder();
  const record = (folder, name, samples) => {
    const directory = join(root, 'audio-cmn/64k', folder);
    mkdirSync(directory, {recursive: true});
    encoder.configure({channels: 1, sampleRate: RATE, bitrate: 64});
    writeFileSync(
      join(directory, `cmn-${name}.mp3`),
      Buffer.concat([encoder.encode([samples]).slice(), encoder.finalize()]),
    );
  };
  for (const word of ['妈', '好', '你好']) {
    record('hsk', word, hum(WORD_SPEAKER, CONTOURS[1]));
  }
  const names = [...SPELLING_SYLLABLES, 'ma1', 'ni3', 'hao3', 'yang2'];
  for (const base of new Set(names.map(name => name.slice(0, -1)))) {
    for (const [tone, contour] of Object.entries(CONTOURS)) {
      record('syllabs', base + tone, hum(SYLLABLE_SPEAKER, contour));
    }
  }
};

const build = async cache => {
  const built = new Database(':memory:');
  const clips = await encodeAudio({
    entries: ENTRIES,
    voice: recordedVoice(root),
    cacheDirectory: join(root, cache),
  });
  writeClips(built, clips);
  return built;
};

const read = key => readAudio(connectSync(database), key);
const hear = async key => decodeMp3(await read(key));
const pitchesOf = async key => pitchContour(await hear(key));
const isWordSpeaker = pitch => pitch > 250;

before(async () => {
  await writeRecordings();
  database = await build('cache');
});
after(() => rmSync(root, {recursive: true}));

test('a recorded word plays whole, trimmed and levelled', async () => {
  const sound = await hear('ni2hao3');
  assert.ok(pitchContour(sound).every(isWordSpeaker));
  assert.ok(Math.abs(durationOf(sound) - 0.6) < 0.06);
  assert.ok(Math.abs(Math.max(...levelsOf(sound)) - 0.25) < 0.03);
});

test('a word keeps to one speaker, the first where she has all of it', async () => {
  assert.ok((await pitchesOf('ma1ma5')).every(isWordSpeaker));
  assert.ok(!(await pitchesOf('hao3ma1')).some(isWordSpeaker));
});

test('a recording of a word with two readings is used for neither', async () => {
  const falling = await pitchesOf('hao4');
  assert.ok(![...falling, ...(await pitchesOf('hao3'))].some(isWordSpeaker));
  assert.ok(falling[1] > falling.at(-2) * 1.3);
});

test('mid-phrase, a second tone still rises and a third only falls', async () => {
  const pitchesBeforeMa = async word =>
    (await pitchesOf(`${word} ma1`)).filter(pitch => !isWordSpeaker(pitch));
  const rising = await pitchesBeforeMa('ni2');
  const low = await pitchesBeforeMa('ni3');
  assert.ok(rising.length < 17 && rising.at(-2) > rising[1] * 1.15);
  assert.ok(low.at(-2) < low[1] * 0.9);
});

test('a neutral tone is short and quiet', async () => {
  const [neutral, full] = [await hear('ma5'), await hear('ma1')];
  assert.ok(durationOf(neutral) < durationOf(full) / 2);
  assert.ok(Math.max(...levelsOf(neutral)) < Math.max(...levelsOf(full)) * 0.7);
});

test('erhua and an unrecorded syllable each last one syllable', async () => {
  for (const key of ['wan+2', 'biang2']) {
    assert.ok(Math.abs(durationOf(await hear(key)) - 0.65) < 0.1, key);
  }
});

test('erhua without a clip plays the syllable, then a neutral er', async () => {
  assert.deepEqual(await read('hao+4'), await read('hao4er5'));
  assert.notEqual((await read('hao+4')).length, 0);
});

test('every syllable of any text made of entries is heard', async () => {
  const others = ['，', '2025', 'Tom'].map(simplified => ({simplified}));
  const tokens = fc.array(fc.constantFrom(...ENTRIES, ...others));
  await fc.assert(
    fc.asyncProperty(tokens, async text => {
      const key = audioKeyOf([ENTRIES[0], ...text]);
      const sound = await hear(key);
      const loudness = levelsOf(sound).map(level => (level > 0.02 ? '#' : ' '));
      const recordedWords = key.split(' ').filter(word => word === 'ni2hao3');
      assert.deepEqual(sound.errors, []);
      assert.equal(
        loudness.join('').match(/#+/g).length,
        syllablesOf(key).length - recordedWords.length,
      );
    }),
    {seed: 1, numRuns: 30},
  );
});

test('a key that says nothing gives no bytes', async () => {
  for (const key of ['', 'nonsense', '"]\0\ud800', 'zzz3']) {
    assert.equal((await read(key)).length, 0);
  }
});

test('cached and fresh builds give the same bytes', async () => {
  const [cached, fresh] = [await build('cache'), await build('empty')];
  assert.ok(cached.serialize().equals(fresh.serialize()));
});

test('entries are counted by what the pack can really say', async () => {
  const pack = await build('cache');
  pack.exec('CREATE TABLE entries (simplified, reading)');
  const add = pack.prepare(
    'INSERT INTO entries VALUES (@simplified, @reading)',
  );
  for (const entry of [...ENTRIES, {simplified: '猫', reading: 'mao1'}]) {
    add.run(entry);
  }
  assert.deepEqual(countAudio(pack), {
    withAudio: ENTRIES.length,
    withWordRecording: 2,
  });
});
