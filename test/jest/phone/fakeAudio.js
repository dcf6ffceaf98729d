// The subset of expo-audio that the app uses.

export const setAudioModeAsync = jest.fn(async () => {});

export const setIsAudioActiveAsync = jest.fn(async () => {});

/** Tests call the player's `emitStatus(status)` to send a playbackStatusUpdate. */
export const createAudioPlayer = jest.fn(source => {
  const listeners = new Set();
  return {
    source,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setPlaybackRate: jest.fn(),
    addListener: (eventName, listener) => listeners.add(listener),
    removeAllListeners: () => listeners.clear(),
    emitStatus: status => listeners.forEach(listener => listener(status)),
  };
});

export const getLatestPlayer = () =>
  createAudioPlayer.mock.results.at(-1)?.value;
