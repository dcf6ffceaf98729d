import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  highlightBoldTokens,
  listChineseTexts,
  parseReply,
} from './replyBlocks.js';

/** A text block becomes its text, and a sentence block `[chinese, translation?]`. */
const summarizeReply = markdown =>
  parseReply(markdown).map(({kind, marker, text, translation}) =>
    kind === 'text'
      ? [marker, text].filter(Boolean).join(' ')
      : [text, translation].filter(Boolean),
  );

const EXAMPLE = ['我很好。', 'I am fine.'];

for (const [markdown, expected] of [
  ['> 我**很**好。\n> I am fine.', [EXAMPLE]],
  ['> 我很好。\n> Wǒ hěn hǎo.\n> *I am fine.*', [EXAMPLE]],
  ['1. 我很好。(Wǒ hěn hǎo.) - I am fine.', [EXAMPLE]],
  ['- 我很好。 – Wǒ hěn hǎo. – "I am fine."', [EXAMPLE]],
  ['我很好。\n(I am fine.)', [EXAMPLE]],
  ['我很好。 I am fine.', [EXAMPLE]],
  ['> 我很好。\n\n> I am fine.', [EXAMPLE]],
  ['> 他说好。\n> He said "fine"', [['他说好。', 'He said "fine"']]],
  [
    '> 你好！我很好。\n> Hello! I am fine.',
    [['你好！我很好。', 'Hello! I am fine.']],
  ],
  [
    '> 我很好。\n> I am fine.\n> 你呢？\n> And you?',
    [EXAMPLE, ['你呢？', 'And you?']],
  ],
  ['我很好。\nThis needs no verb.', [['我很好。'], 'This needs no verb.']],
  [
    'Say “我没有钱。” because 有 takes 没.',
    ['Say', ['我没有钱。'], 'because 有 takes 没.'],
  ],
  ['**火锅** (huōguò) is hotpot (a meal).', ['火锅 is hotpot (a meal).']],
  ['行 (háng) is a row.', ['行 (háng) is a row.']],
  ['- 火锅: hotpot', ['• 火锅: hotpot']],
  ['说得对！“了”表示完成。', [['说得对！'], ['“了”表示完成。']]],
  [
    '## Use\n\n3. One\n4. Two\n   - Inner\n\n---',
    ['Use', '3. One', '4. Two', '• Inner'],
  ],
  ['| A | B |\n|---|---|\n| one | two |', ['A – B', 'one – two']],
  [
    '<b>A & B</b> [here](https://example.com) `1 < 2`',
    ['<b>A & B</b> here 1 < 2'],
  ],
  ['Still **writ', ['Still writ']],
]) {
  test(`parses ${JSON.stringify(markdown)}`, () =>
    assert.deepEqual(summarizeReply(markdown), expected));
}

const listPinyinFlags = markdown =>
  parseReply(markdown)[0]
    .spans.filter(span => span.isChinese)
    .map(span => span.needsPinyin);

test('only the first occurrence of a word needs pinyin', () => {
  assert.deepEqual(listPinyinFlags('Use 把 when 把 is needed.'), [true, false]);
});

test('a word followed by its reading needs no pinyin', () => {
  assert.deepEqual(listPinyinFlags('Use 得 (děi) for must.'), [false]);
});

test('a lone character with several common readings shows no pinyin', () => {
  assert.deepEqual(listPinyinFlags('Use 地 before a verb.'), [false]);
});

test('emphasis becomes an italic span', () => {
  const [{spans}] = parseReply('It is *not* a tense.');
  assert.deepEqual(spans[1], {text: 'not', isBold: false, isItalic: true});
});

test('bold beside Chinese punctuation highlights its tokens', () => {
  const [block] = parseReply('他说**“你好”**了。');
  const tokens = ['他', '说', '“', '你好', '”', '了', '。'].map(text => ({
    text,
  }));
  const boldTokens = highlightBoldTokens(tokens, block).filter(
    token => token.highlighted,
  );
  assert.equal(boldTokens.map(token => token.text).join(''), '“你好”');
});

const FRAGMENTS =
  '**|*|\n|\n\n|> |- |1. |# |`|(|)|“|”| |。|，|我很好|𠮷|了|hǎo|fine| - '.split(
    '|',
  );
const arbitraryMarkdown = fc.string({
  unit: fc.constantFrom(...FRAGMENTS),
  maxLength: 30,
  size: 'max',
});
const extractHanzi = text => text.replace(/\P{Script=Han}/gu, '');
const checkProperty = predicate =>
  fc.assert(fc.property(arbitraryMarkdown, predicate), {
    seed: 6,
    numRuns: 1000,
  });

test('parsing preserves every hanzi in order', () =>
  checkProperty(markdown => {
    const texts = parseReply(markdown).map(block => block.text);
    assert.equal(extractHanzi(texts.join('')), extractHanzi(markdown));
  }));

test('every hanzi is listed for annotation', () =>
  checkProperty(markdown => {
    const texts = parseReply(markdown).flatMap(listChineseTexts);
    assert.deepEqual(
      new Set(extractHanzi(texts.join(''))),
      new Set(extractHanzi(markdown)),
    );
  }));
