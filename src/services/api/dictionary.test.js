import {
  MAX_ANNOTATED_LENGTH,
  MAX_QUERY_LENGTH,
  MAX_WORDS_PER_REQUEST,
  QUERY_TOO_LONG,
} from '../../../core/validation/search.js';
import {
  createSession,
  installFakeDevice,
} from '../../../test/jest/fakeDevice.js';
import {stubApi} from '../../../test/jest/stubApi.js';
import {saveTokens} from '../http/tokens.js';
import {remoteDictionary} from './dictionary.js';

const createRange = (start, length) =>
  Array.from({length}, (_, index) => start + index);
const echoParams = ({params}) => ({data: params});

beforeEach(async () => {
  await installFakeDevice();
  await saveTokens(createSession('first'));
});

test('search requests the full view', async () => {
  stubApi({'/dict/search': echoParams});
  expect(await remoteDictionary.search('tea')).toEqual({
    q: 'tea',
    view: 'full',
  });
});

test('search drops a lone surrogate, which a URL cannot encode', async () => {
  stubApi({'/dict/search': echoParams});
  expect((await remoteDictionary.search('tea\ud83d')).q).toBe('tea');
});

test('search rejects a query over MAX_QUERY_LENGTH', async () => {
  stubApi({'/dict/search': echoParams});
  await expect(
    remoteDictionary.search('a'.repeat(MAX_QUERY_LENGTH + 1)),
  ).rejects.toThrow(QUERY_TOO_LONG);
});

test('entry resolves to null for an unknown id', async () => {
  stubApi({
    '/dict/entries/1': () => ({status: 404, data: {code: 'unknown_entry'}}),
  });
  expect(await remoteDictionary.entry(1)).toBeNull();
});

test('words splits ids at MAX_WORDS_PER_REQUEST', async () => {
  const api = stubApi({'/dict/words': () => ({data: {words: []}})});
  await remoteDictionary.words(createRange(1, MAX_WORDS_PER_REQUEST + 1));
  const batchSizes = api
    .getRequestBodies('/dict/words')
    .map(({ids}) => ids.length);
  expect(batchSizes).toEqual([MAX_WORDS_PER_REQUEST, 1]);
});

test('annotate splits texts at MAX_ANNOTATED_LENGTH', async () => {
  const api = stubApi({'/dict/annotate': () => ({data: {sentences: []}})});
  await remoteDictionary.annotate(
    Array(3).fill('茶'.repeat(MAX_ANNOTATED_LENGTH / 2)),
  );
  const batchSizes = api
    .getRequestBodies('/dict/annotate')
    .map(({texts}) => texts.length);
  expect(batchSizes).toEqual([2, 1]);
});

test('studyWords joins pages without a gap', async () => {
  stubApi({
    '/dict/study-words': ({params: {afterRank = 0, limit}}) => {
      const ranks = createRange(
        afterRank + 1,
        Math.min(limit, MAX_WORDS_PER_REQUEST),
      );
      return {data: {words: ranks.map(frequencyRank => ({frequencyRank}))}};
    },
  });
  const limit = MAX_WORDS_PER_REQUEST + 5;
  const words = await remoteDictionary.studyWords({limit});
  expect(words.map(word => word.frequencyRank)).toEqual(createRange(1, limit));
});
