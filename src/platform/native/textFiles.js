import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {pickFile} from '../pickFile.js';

export const textFiles = {
  /** Asks for a file. Gives `{size, readBytes()}`, or null if none was chosen. */
  pick: async () => {
    const picked = await pickFile();
    const file = picked && new File(picked.uri);
    return file && {size: file.size, readBytes: () => file.bytes()};
  },

  share: async (name, text) => {
    const file = new File(Paths.cache, name);
    file.create({overwrite: true});
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'text/plain',
      UTI: 'public.plain-text',
    });
  },
};
