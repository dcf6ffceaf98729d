import {
  MAX_ANNOTATED_LENGTH,
  MAX_TEXTS_PER_REQUEST,
  MAX_WORDS_PER_REQUEST,
  checkQueryLength,
} from '../../../core/validation/search.js';
import {http} from '../http/index.js';

const LONGEST_KEY_IN_ADDRESS = 1000;

const get = async (path, params, config) =>
  (await http.get(`/dict/${path}`, {params, ...config})).data;

const post = async (path, body, config) =>
  (await http.post(`/dict/${path}`, body, config)).data;

/** Asks about any number of items, in as many requests as the server's limits need. */
const inBatches = async (items, mostItems, ask) => {
  const answers = [];
  let batch = [];
  let length = 0;
  for (const item of items) {
    const itemLength = item.length ?? 0;
    if (
      batch.length === mostItems ||
      (length > 0 && length + itemLength > MAX_ANNOTATED_LENGTH)
    ) {
      answers.push(await ask(batch));
      [batch, length] = [[], 0];
    }
    batch.push(item);
    length += itemLength;
  }
  return [...answers, batch.length > 0 ? await ask(batch) : []].flat();
};

/** The Dictionary interface on the server's pack, for a device that has none. */
export const remoteDictionary = {
  info: () => get('info'),

  search: async query => {
    checkQueryLength(query);
    // encodeURIComponent throws on a lone surrogate.
    return get('search', {q: query.replace(/\p{Cs}/gu, ''), view: 'full'});
  },

  entry: id =>
    get(`entries/${id}`).catch(error =>
      error.code === 'unknown_entry' ? null : Promise.reject(error),
    ),

  words: all =>
    inBatches(
      all,
      MAX_WORDS_PER_REQUEST,
      async ids => (await post('words', {ids})).words,
    ),

  annotate: all =>
    inBatches(
      all,
      MAX_TEXTS_PER_REQUEST,
      async texts => (await post('annotate', {texts})).sentences,
    ),

  match: all =>
    inBatches(
      all,
      MAX_WORDS_PER_REQUEST,
      async headwords => (await post('match', {headwords})).matches,
    ),

  studyWords: async ({afterRank, hskLevel, limit} = {}) => {
    const isPaged = limit > MAX_WORDS_PER_REQUEST;
    const {words} = await get('study-words', {
      afterRank,
      hskLevel,
      limit: isPaged ? MAX_WORDS_PER_REQUEST : limit,
    });
    if (!isPaged || words.length < MAX_WORDS_PER_REQUEST) {
      return words;
    }
    const rest = await remoteDictionary.studyWords({
      afterRank: words[words.length - 1].frequencyRank,
      hskLevel,
      limit: limit - words.length,
    });
    return [...words, ...rest];
  },

  hskWords: async level => (await get(`hsk/${level}`)).words,

  getCharacter: character => get(`characters/${encodeURIComponent(character)}`),

  recognizeDrawing: async strokes =>
    (await post('recognize', {strokes})).characters,

  audio: async key => {
    const send = key.length > LONGEST_KEY_IN_ADDRESS ? post : get;
    return new Uint8Array(
      await send('audio', {key}, {responseType: 'arraybuffer'}),
    );
  },
};
