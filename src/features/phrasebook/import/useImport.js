import {useMutation} from '@tanstack/react-query';
import {
  checkSize,
  decodeWordList,
  previewImport,
  WordListError,
  wordsToImport,
} from '../../../../core/word-lists/index.js';
import {outside} from '../../../config/outside.js';
import {getDictionary} from '../../../services/dictionary.js';
import {starWords, useStarredIds} from '../../../services/study/stars.js';

const phrasebookNow = () => ({
  dictionary: getDictionary(),
  starredIds: useStarredIds.getState().ids,
});

/** The text of a file that the learner picks, or null. */
export const pickList = async () => {
  const file = await outside.platform.textFiles.pick();
  if (!file) {
    return null;
  }
  checkSize(file.size);
  return decodeWordList(await file.readBytes());
};

/** `mutate(getText)` makes the preview of a list. */
export const usePreview = () =>
  useMutation({
    gcTime: 0,
    mutationFn: async getText => {
      const text = await getText();
      return text === null ? null : previewImport(text, phrasebookNow());
    },
  });

/** `mutate({choices, withPhrases})` stars a preview's words, and counts them. */
export const useAddWords = preview =>
  useMutation({
    mutationFn: async options => {
      const words = await wordsToImport(preview, {
        ...phrasebookNow(),
        ...options,
      });
      await starWords(words);
      return words.length;
    },
  });

export const explain = error => {
  if (error.isNetwork) {
    return 'Importing needs the dictionary. Connect to the internet, or download it first.';
  }
  return error instanceof WordListError || error.status
    ? error.message
    : "That didn't work, and nothing was added. Try again.";
};
