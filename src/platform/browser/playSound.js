/** Plays the MP3 `bytes` at `rate`. Resolves when playback ends or `signal` aborts. */
export const playSound = async (bytes, {rate, signal}) => {
  const url = URL.createObjectURL(new Blob([bytes], {type: 'audio/mpeg'}));
  const audio = new Audio(url);
  audio.playbackRate = rate;
  try {
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', resolve);
      audio.addEventListener('ended', resolve);
      audio.addEventListener('error', () => reject(audio.error));
      audio.play().catch(reject);
    });
  } finally {
    // Unloading cancels a pending read of `url`, which would fail once it is revoked.
    audio.removeAttribute('src');
    audio.load();
    URL.revokeObjectURL(url);
  }
};
