import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  CONTENT_HEADERS,
  compileDictionary,
  parseContent,
  readContentFiles,
} from '../../test/support/builderInputs.js';
import {BuildError} from '../BuildError.js';

const CEDICT = [
  '我 我 [wo3] /I/',
  '去 去 [qu4] /to go/',
  '行 行 [xing2] /to walk/',
  '行 行 [hang2] /row/',
  '銀行 银行 [yin2 hang2] /bank/',
];
const VALID_EXAMPLE = '去|qu4|我去。|I go.';

const INVALID_CONTENT = [
  [
    {examples: [VALID_EXAMPLE, '我|wo3|我行。']},
    'examples.tsv:3: has 3 columns, expected 4',
  ],
  [{examples: ['', '去|qu4|我去。|']}, 'examples.tsv:3: english is empty'],
  [
    {examples: ['去|qù|我去。|I go.']},
    'examples.tsv:2: pinyin is not numbered pinyin',
  ],
  [
    {examples: ['去|qx4|我去。|I go.']},
    'examples.tsv:2: pinyin is not numbered pinyin',
  ],
  [
    {glosses: ['银行|yin2|bank']},
    'glosses.tsv:2: 银行 needs 2 numbered syllables',
  ],
  [
    {examples: ['行|xing2|我去。|I go.']},
    'examples.tsv:2: 行 does not occur in its sentence',
  ],
  [
    {examples: [VALID_EXAMPLE, VALID_EXAMPLE]},
    'examples.tsv:3: duplicate of examples.tsv:2',
  ],
  [
    {glosses: ['去|qu4|to go', '去|qu4|to leave']},
    'glosses.tsv:3: duplicate of glosses.tsv:2',
  ],
  [
    {examples: ['去|qu3|我去。|I go.']},
    'examples.tsv:2: no entry matches 去 qu3; candidates: 去 qu4',
  ],
  [{glosses: ['来|lai2|to come']}, 'glosses.tsv:2: no entry matches 来 lai2'],
  [
    {examples: ['行|xing2|我去银行。|I go to the bank.']},
    'examples.tsv:2: 行 is not read xing2 in its sentence',
  ],
  [
    {words: ['我行|我行|wo3 xing4|I can']},
    'words.tsv:2: 行 is not read xing4; expected xing2 or hang2',
  ],
  [
    {signs: ['银行|銀|yin2 hang2|Bank']},
    'signs.tsv:2: 銀 is not as long as 银行',
  ],
  [
    {slang: ['我去|我去|wo3 qu4|rude|no|chat|whoa|我去！|Whoa!']},
    'slang.tsv:2: register',
  ],
];

for (const [content, expected] of INVALID_CONTENT) {
  test(`${JSON.stringify(content)} is rejected with "${expected}"`, () => {
    assert.throws(
      () => compileDictionary({cedict: CEDICT, content}),
      error => error instanceof BuildError && error.message.includes(expected),
    );
  });
}

test('reports every invalid line in one error', () => {
  assert.throws(
    () => parseContent({glosses: ['去|qu4|', '我|wo3|']}),
    /glosses\.tsv:2.*\nglosses\.tsv:3/,
  );
});

test('rejects an unexpected header as line 1', () => {
  assert.throws(
    () => readContentFiles({'glosses.tsv': 'word|gloss|pinyin'}),
    /glosses\.tsv:1: the header must be/,
  );
});

test('detects a duplicate across the files of one kind', () => {
  const text = `${CONTENT_HEADERS.examples}\n${VALID_EXAMPLE}`;
  assert.throws(
    () => readContentFiles({'examples-a.tsv': text, 'examples-b.tsv': text}),
    /examples-b\.tsv:2: duplicate of examples-a\.tsv:2/,
  );
});

test('a file saved on Windows parses like a plain one', () => {
  assert.deepEqual(
    readContentFiles({
      'examples.tsv': `\ufeff${CONTENT_HEADERS.examples}\r\n${VALID_EXAMPLE}\r\n`,
    }),
    parseContent({examples: [VALID_EXAMPLE]}),
  );
});
