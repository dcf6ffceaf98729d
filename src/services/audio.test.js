import {mkdirSync} from 'node:fs';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import {getLatestPlayer} from '../../test/jest/phone/fakeAudio.js';
import {
  Paths,
  listDiskFiles,
  mountEmptyDisk,
  unmountDisk,
} from '../../test/support/download/fakes/expo-file-system.js';
import {handIn} from '../config/outside.js';
import {playSound} from '../platform/native/playSound.js';
import {hideToast, useToast} from '../store/toast.js';
import {playAudio, stopAudio, usePlayback} from './audio.js';
import {setLocalDictionary} from './dictionary.js';

jest.mock('expo-file-system', () =>
  require('../../test/support/download/fakes/expo-file-system.js'),
);
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  mountEmptyDisk();
  mkdirSync(Paths.cache.path);
  handIn({platform: {playSound}});
  setLocalDictionary({audio: async () => new Uint8Array([1, 2, 3])});
  hideToast();
});

afterEach(async () => {
  stopAudio();
  await jest.runAllTimersAsync();
  unmountDisk();
});

const startSound = async audioKey => {
  playAudio(audioKey);
  await jest.runAllTimersAsync();
  return getLatestPlayer();
};

const playUntilStatus = async status => {
  const player = await startSound('ni3');
  player.emitStatus(status);
  await jest.runAllTimersAsync();
};

test('a sound plays with the silent switch on', async () => {
  await startSound('ni3');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({playsInSilentMode: true}),
  );
});

test('a finished sound deactivates the audio session', async () => {
  await playUntilStatus({didJustFinish: true});
  expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
});

test('a stopped sound deactivates the audio session', async () => {
  await startSound('ni3');
  stopAudio();
  await jest.runAllTimersAsync();
  expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
});

test('a second sound keeps the audio session active', async () => {
  await startSound('ni3');
  await startSound('hao3');
  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test('a second sound releases the first player', async () => {
  const firstPlayer = await startSound('ni3');
  await startSound('hao3');
  expect(firstPlayer.release).toHaveBeenCalledTimes(1);
});

test('a second sound becomes the current audioKey', async () => {
  await startSound('ni3');
  await startSound('hao3');
  expect(usePlayback.getState().audioKey).toBe('hao3');
});

test('a sound stopped during its lookup never plays', async () => {
  const playback = playAudio('ni3');
  stopAudio();
  await playback;
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('a finished sound leaves no cached file', async () => {
  await playUntilStatus({didJustFinish: true});
  expect(listDiskFiles()).toEqual([]);
});

test('a player error shows a toast', async () => {
  await playUntilStatus({error: 'Cannot decode'});
  expect(useToast.getState().toast.message).toMatch("Couldn't play");
});
