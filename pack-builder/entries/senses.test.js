import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  compileDictionary,
  compileEntry,
} from '../../test/support/builderInputs.js';

const GE = '個 个 [ge4] /classifier for people or objects/';

const listTexts = entry => entry.senses.map(sense => sense.text);

for (const definitions of ['person/CL:個|个[ge4]', 'person (CL:個|个[ge4])']) {
  const line = `人 人 [ren2] /${definitions}/`;

  test(`removes the classifier from "${definitions}"`, () => {
    assert.deepEqual(listTexts(compileEntry(line, GE)), ['person']);
  });

  test(`stores the classifier of "${definitions}" as a measure word`, () => {
    const {findEntry} = compileDictionary({cedict: [line, GE]});
    assert.deepEqual(findEntry('人').measureWords, [
      findEntry('个').frequencyRank,
    ]);
  });
}

test('writes a cross-reference in each script', () => {
  const [sense] = compileEntry(
    '倆 俩 [lia3] /two (without 個|个[ge4])/',
    GE,
  ).senses;
  assert.deepEqual(
    [sense.text, sense.traditionalText],
    ['two (without 个)', 'two (without 個)'],
  );
});

test('links a cross-reference to the entry with its reading', () => {
  const {findEntry} = compileDictionary({
    cedict: [
      '排 排 [pai2] /line (compare 行[hang2])/',
      '行 行 [xing2] /to walk/',
      '行 行 [hang2] /row/',
    ],
  });
  const [link] = findEntry('排').senses[0].links;
  assert.equal(link.entryId, findEntry('行', 'hang2').id);
});

const PINYIN_IN_SENSES = [
  ['lass (as in 女孩兒|女孩儿[nu:3 hai2 r5])', 'lass (as in 女孩儿 nǚháir)'],
  ['lass (as in 女孩[nu : 3 hai2])', 'lass (as in 女孩 nǚhái)'],
  ['also pr. [mo2-yang4]', 'also pr. móyàng'],
];

for (const [definition, expected] of PINYIN_IN_SENSES) {
  test(`converts the numbered pinyin of "${definition}"`, () => {
    assert.deepEqual(listTexts(compileEntry(`妞 妞 [niu1] /${definition}/`)), [
      expected,
    ]);
  });
}

test('moves a Taiwan pronunciation to taiwanReading', () => {
  const entry = compileEntry('垃圾 垃圾 [la1 ji1] /trash/Taiwan pr. [le4se4]/');
  assert.deepEqual(
    [listTexts(entry), entry.taiwanReading],
    [['trash'], 'le4 se4'],
  );
});

test('extracts only the known labels of a parenthetical', () => {
  const [sense] = compileEntry('淡 淡 [dan4] /(coll., of food) bland/').senses;
  assert.deepEqual(
    [sense.labels, sense.text],
    [['colloquial'], '(of food) bland'],
  );
});

const REGISTERS = [
  ['(coll.) great', 'colloquial'],
  ['(slang) great', 'slang'],
  ['great (Internet slang)', 'internet'],
  ['ox/(slang) great', 'standard'],
];

for (const [definitions, expected] of REGISTERS) {
  test(`the register of "${definitions}" is ${expected}`, () => {
    assert.equal(
      compileEntry(`牛 牛 [niu2] /${definitions}/`).register,
      expected,
    );
  });
}

const SENSITIVITY = [
  ['(vulgar) damn it!/fucking', true],
  ['Fuck off!', true],
  ['(derog.) foreigner', true],
  ['penis/(vulgar) dick', true],
  ['sun/day/(vulgar) to fuck', false],
  ['egg/(coll.) testicles/(vulgar) penis', false],
  ["(derog.) to sing sb's praises", false],
  ['milk/breast', false],
  ['(anatomy) penis', false],
];

for (const [definitions, expected] of SENSITIVITY) {
  test(`sensitive is ${expected} for the entry "${definitions}"`, () => {
    assert.equal(
      compileEntry(`日 日 [ri4] /${definitions}/`).sensitive,
      expected,
    );
  });
}

test('flags only the vulgar sense of an everyday word', () => {
  const {senses} = compileEntry('日 日 [ri4] /sun/(vulgar) to fuck/');
  assert.deepEqual(
    senses.map(sense => sense.sensitive),
    [false, true],
  );
});

const GLOSSES = [
  ['sun/(vulgar) to fuck', 'sun'],
  ['lit. to draw legs on a snake (idiom)/fig. to overdo it', 'to overdo it'],
  ['(lit.) not to pull out a hair/(fig.) stingy', 'stingy'],
  ['Europe (abbr. for 歐羅巴洲|欧罗巴洲[Ou1 luo2 ba1 Zhou1])', 'Europe'],
  ['who/also pr. [shui2]', 'who'],
  [
    'triose (CH2O)3, monosaccharide with three carbon atoms per molecule',
    'triose (CH2O)3, monosaccharide with three carbon atoms per molecule',
  ],
];

for (const [definitions, expected] of GLOSSES) {
  test(`the gloss of "${definitions}" is "${expected}"`, () => {
    assert.equal(compileEntry(`日 日 [ri4] /${definitions}/`).gloss, expected);
  });
}

test('the gloss of a common word omits its slang sense', () => {
  const {findEntry} = compileDictionary({
    cedict: ['同志 同志 [tong2 zhi4] /comrade/(slang) homosexual/'],
    frequencies: {同志: 500},
  });
  assert.equal(findEntry('同志').gloss, 'comrade');
});

test('the gloss of a bound character explains its compound', () => {
  const entry = compileEntry(
    '蝴 蝴 [hu2] /used in 蝴蝶[hu2 die2]/',
    '蝴蝶 蝴蝶 [hu2 die2] /butterfly/',
  );
  assert.equal(entry.gloss, 'used in 蝴蝶 (butterfly)');
});
