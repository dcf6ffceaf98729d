import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {
  MAX_ANNOTATED_LENGTH,
  MAX_QUERY_LENGTH,
  MAX_TEXTS_PER_REQUEST,
  MAX_WORDS_PER_REQUEST,
  QUERY_TOO_LONG,
} from '../../core/validation/search.js';
import {openTestDictionary} from '../../test/support/dictionary.js';
import {buildTestPack} from '../../test/support/pack.js';
import {startTestServer} from '../../test/support/server.js';

const LOOKUP_SCRIPT = path.join(
  import.meta.dirname,
  '../../pack-builder/lookup.js',
);

const pack = await buildTestPack();
const dictionary = await openTestDictionary();
const [[panda]] = await dictionary.match(['熊猫']);
const server = await startTestServer({settings: {packDir: pack.directory}});
const client = await server.signIn();
after(() => server.close());

const getSearchPath = query => `/dict/search?q=${encodeURIComponent(query)}`;
const toJsonValue = value => JSON.parse(JSON.stringify(value));

test('GET /dict/search returns the rows that lookup --json prints', async () => {
  const queries = [
    'ni hao',
    '學習',
    'language',
    'a',
    '我喜欢熊猫',
    '100%',
    'qqqxxx',
  ];
  const output = execFileSync(process.execPath, [LOOKUP_SCRIPT, '--json'], {
    input: queries.join('\n'),
    env: {...process.env, CIDOU_PACK_DIR: pack.directory},
    encoding: 'utf8',
  });
  const lines = output.trim().split('\n');

  for (const [index, query] of queries.entries()) {
    const {body} = await client.get(getSearchPath(query));
    assert.deepEqual(body, {results: JSON.parse(lines[index]).results});
  }
});

const GET_RESPONSES = [
  ['/dict/info', await dictionary.info()],
  [
    '/dict/search?view=full&q=我喜欢熊猫',
    await dictionary.search('我喜欢熊猫'),
  ],
  ['/dict/search?view=full&q=nihoa', await dictionary.search('nihoa')],
  ['/dict/search?view=full&q=', await dictionary.search('')],
  [`/dict/entries/${panda.id}`, await dictionary.entry(panda.id)],
  ['/dict/hsk/2', {words: await dictionary.hskWords(2)}],
  [
    '/dict/study-words?afterRank=50&limit=3',
    {words: await dictionary.studyWords({afterRank: 50, limit: 3})},
  ],
];

for (const [url, expected] of GET_RESPONSES) {
  test(`GET ${url} equals the on-device result`, async () => {
    const {body} = await client.get(url);
    assert.deepEqual(body, toJsonValue(expected));
  });
}

const POST_RESPONSES = [
  ['/dict/words', {ids: [panda.id, 1]}, {words: [panda]}],
  ['/dict/match', {headwords: ['熊貓', '猫熊猫']}, {matches: [[panda], []]}],
  [
    '/dict/annotate',
    {texts: ['我得走']},
    {sentences: await dictionary.annotate(['我得走'])},
  ],
];

for (const [url, requestBody, expected] of POST_RESPONSES) {
  test(`POST ${url} equals the on-device result`, async () => {
    const {body} = await client.post(url, requestBody);
    assert.deepEqual(body, toJsonValue(expected));
  });
}

test('GET /dict/audio returns the clip of the key', async () => {
  const {body} = await client.get(
    `/dict/audio?key=${encodeURIComponent(panda.audioKey)}`,
  );
  assert.deepEqual(body, Buffer.from(await dictionary.audio(panda.audioKey)));
});

test('POST /dict/audio returns the clip of the key', async () => {
  const {body} = await client.post('/dict/audio', {key: panda.audioKey});
  assert.deepEqual(body, Buffer.from(await dictionary.audio(panda.audioKey)));
});

test('a query of MAX_QUERY_LENGTH four-byte characters is accepted', async () => {
  const {status} = await client.get(
    getSearchPath('𠮷'.repeat(MAX_QUERY_LENGTH)),
  );
  assert.equal(status, 200);
});

test('a longer query is rejected with a message that states the limit', async () => {
  const {status, body} = await client.get(
    getSearchPath('猫'.repeat(MAX_QUERY_LENGTH + 1)),
  );
  assert.deepEqual([status, body.message], [400, QUERY_TOO_LONG]);
});

const INVALID_URLS = [
  '/dict/search',
  '/dict/search?q=a&q=b',
  '/dict/search?q=a&view=other',
  '/dict/entries/panda',
  '/dict/entries/1.5',
  '/dict/hsk/8',
  `/dict/study-words?limit=${MAX_WORDS_PER_REQUEST + 1}`,
  '/dict/audio',
];

for (const url of INVALID_URLS) {
  test(`GET ${url} returns 400`, async () => {
    assert.equal((await client.get(url)).status, 400);
  });
}

const INVALID_BODIES = [
  ['/dict/words', 'a string id', {ids: ['1']}],
  [
    '/dict/words',
    'too many ids',
    {ids: Array(MAX_WORDS_PER_REQUEST + 1).fill(1)},
  ],
  [
    '/dict/match',
    'too many headwords',
    {headwords: Array(MAX_WORDS_PER_REQUEST + 1).fill('猫')},
  ],
  [
    '/dict/annotate',
    'too many texts',
    {texts: Array(MAX_TEXTS_PER_REQUEST + 1).fill('猫')},
  ],
  [
    '/dict/annotate',
    'too many characters',
    {texts: ['猫'.repeat(MAX_ANNOTATED_LENGTH + 1)]},
  ],
];

for (const [url, description, requestBody] of INVALID_BODIES) {
  test(`POST ${url} with ${description} returns 400`, async () => {
    assert.equal((await client.post(url, requestBody)).status, 400);
  });
}

test('an unknown entry id returns 404 unknown_entry', async () => {
  const {status, body} = await client.get('/dict/entries/1');
  assert.deepEqual([status, body.code], [404, 'unknown_entry']);
});

test('a search without an access token returns 401', async () => {
  assert.equal((await server.get(getSearchPath('nihao'))).status, 401);
});

const startServerWithoutPack = async context => {
  const packDir = mkdtempSync(path.join(tmpdir(), 'cidou-packs-'));
  const emptyServer = await startTestServer({settings: {packDir}});
  context.after(async () => {
    await emptyServer.close();
    rmSync(packDir, {recursive: true});
  });
  return {packDir, user: await emptyServer.signIn()};
};

test('a server without a pack returns 503 no_pack', async context => {
  const {user} = await startServerWithoutPack(context);
  const {status, body} = await user.get(getSearchPath('panda'));
  assert.deepEqual([status, body.code], [503, 'no_pack']);
});

test('a pack published after startup is served without a restart', async context => {
  const {user, packDir} = await startServerWithoutPack(context);
  cpSync(pack.directory, packDir, {recursive: true});
  const {body} = await user.get(getSearchPath('panda'));
  assert.equal(body.results[0].id, panda.id);
});
