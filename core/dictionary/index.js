import {createRecognizer} from '../handwriting/index.js';
import {searchEntries} from '../search/index.js';
import {segment} from '../segmentation/index.js';
import {readAudio} from '../speech/index.js';
import {readCharacter} from './characters.js';
import {readEntry} from './entry.js';
import {toSentence} from './sentence.js';
import {createStore} from './store.js';
import {toWord} from './word.js';

const DEFAULT_STUDY_WORDS = 100;

/** The dictionary in an open pack. Opening reads nothing; the caller closes the connection. */
export const openDictionary = connection => {
  const store = createStore(connection);

  return {
    info: () => store.meta(),

    search: async query => {
      const {
        rows,
        suggestions = [],
        segments,
      } = await searchEntries(store, query);
      return {
        kind: segments ? 'sentence' : 'words',
        results: rows.map(toWord),
        suggestions: suggestions.map(toWord),
        ...(segments && {sentence: toSentence(segments)}),
      };
    },

    entry: id => readEntry(store, id),

    /** In the order asked; an id that is no entry is left out. */
    words: async ids => (await store.rowsWithIds(ids)).map(toWord),

    annotate: async texts => {
      const lookup = await store.createLookup(texts);
      return texts.map(text => toSentence(segment(text, lookup)));
    },

    match: async headwords => {
      const spelled = await store.spelled(headwords);
      return headwords.map(headword =>
        (spelled.get(headword) ?? []).map(toWord),
      );
    },

    studyWords: async ({afterRank, hskLevel, limit} = {}) =>
      (
        await store.studyRows({
          afterRank: afterRank ?? 0,
          hskLevel,
          limit: limit ?? DEFAULT_STUDY_WORDS,
        })
      ).map(toWord),

    hskWords: async level => (await store.hskRows(level)).map(toWord),

    getCharacter: character => readCharacter({connection, store}, character),

    recognizeDrawing: createRecognizer(connection),

    audio: audioKey => readAudio(connection, audioKey),
  };
};
