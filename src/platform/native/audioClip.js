import {randomUUID} from 'expo-crypto';
import {File, Paths} from 'expo-file-system';

// The native players take files, not bytes.
export const createAudioClip = bytes => {
  const file = new File(Paths.cache, `speech-${randomUUID()}.mp3`);
  file.create();
  file.write(bytes);
  return {uri: file.uri, release: () => file.exists && file.delete()};
};
