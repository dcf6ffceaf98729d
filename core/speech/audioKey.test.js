import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {audioKeyOf, SPELLING_SYLLABLES, syllablesOf} from './index.js';

// Tokens are written "text=reading", apart by bars.
const keyOf = tokens =>
  audioKeyOf(
    tokens.split('|').map(token => {
      const [simplified, reading = ''] = token.split('=');
      return {simplified, reading};
    }),
  );

const CASES = {
  'third tones': [
    ['你好=ni3 hao3', 'ni2hao3'],
    ['展览馆=zhan3 lan3 guan3', 'zhan2lan2guan3'],
    ['很=hen3|好=hao3', 'hen2 hao3'],
    ['我=wo3|可以=ke3 yi3', 'wo3 ke2yi3'],
    ['可以=ke3 yi3|走=zou3', 'ke2yi2 zou3'],
    ['好=hao3|，|我=wo3|去=qu4|。', 'hao3 , wo3 qu4'],
    ['姐姐=jie3 jie5', 'jie3jie5'],
    ['小姐=xiao3 jie5', 'xiao2jie5'],
    ['想想=xiang3 xiang5', 'xiang2xiang5'],
    ['椅子=yi3 zi5', 'yi3zi5'],
  ],
  不: [
    ['不是=bu4 shi4', 'bu2shi4'],
    ['不=bu4|去=qu4', 'bu2 qu4'],
    ['不=bu4|来=lai2', 'bu4 lai2'],
    ['部队=bu4 dui4', 'bu4dui4'],
    ['去=qu4|不=bu4|去=qu4', 'qu4 bu5 qu4'],
    ['不=bu4|，|谢谢=xie4 xie5', 'bu4 , xie4xie5'],
    ['不一定=bu4 yi1 ding4', 'bu4yi2ding4'],
  ],
  一: [
    ['一=yi1', 'yi1'],
    ['一下=yi1 xia4', 'yi2xia4'],
    ['一起=yi1 qi3', 'yi4qi3'],
    ['一=yi1|个=ge5', 'yi2 ge5'],
    ['医院=yi1 yuan4', 'yi1yuan4'],
    ['第一次=di4 yi1 ci4', 'di4yi1ci4'],
    ['星期一=Xing1 qi1 yi1|见=jian4', 'xing1qi1yi1 jian4'],
    ['统一战线=tong3 yi1 zhan4 xian4', 'tong3yi1zhan4xian4'],
    ['一月=Yi1 yue4', 'yi1yue4'],
    ['十=shi2|一=yi1|岁=sui4', 'shi2 yi1 sui4'],
    ['看一看=kan4 yi1 kan4', 'kan4yi5kan4'],
    ['一步一步=yi1 bu4 yi1 bu4', 'yi2bu4yi2bu4'],
  ],
  'ü and erhua': [
    ['女儿=nu:3 er2', 'nv3er2'],
    ['绿=lü4', 'lv4'],
    ['一点儿=yi1 dian3 r5', 'yi4dian+3'],
    ['哪儿=na3 r5|有=you3', 'na+2 you3'],
    ['儿=r5', 'er5'],
  ],
  'letters and figures': [
    ['T恤=T xu4', 'ti4xu4'],
    ['yyds=y y d s', 'wai1wai1di4ai2si5'],
    ['ＹＹＤＳ', 'wai1wai1di4ai2si5'],
    ['打call=da3 call', 'da3kao4'],
    ['520=520', 'wu3er4ling2'],
    ['520|元=yuan2', 'wu2bai3er4shi2 yuan2'],
    ['15', 'shi2wu3'],
    ['115', 'yi4bai3yi1shi2wu3'],
    ['2,005', 'liang3qian1ling2wu3'],
    ['2005|年=nian2', 'er4ling2ling2wu3 nian2'],
    ['3.5%', 'bai3fen1zhi1san1dian2wu3'],
  ],
  pauses: [
    ['“|好=hao3|！|”|……|走=zou3|。', 'hao3 , zou3'],
    ['一不做，二不休=yi1 bu4 zuo4 , er4 bu4 xiu1', 'yi2bu2zuo4 , er4bu4xiu1'],
    ['。', ''],
  ],
};

for (const [topic, cases] of Object.entries(CASES)) {
  test(`a key says ${topic} as in speech`, () => {
    for (const [tokens, expected] of cases) {
      assert.equal(keyOf(tokens), expected, tokens);
    }
  });
}

test('words that sound alike share a key', () => {
  assert.equal(keyOf('起码=qi3 ma3'), keyOf('骑马=qi2 ma3'));
});

test('any text without a reading is said in syllables that every pack has', () => {
  const bases = new Set(SPELLING_SYLLABLES.map(name => name.slice(0, -1)));
  const text = fc.oneof(
    fc.string(),
    fc.string({unit: 'binary'}),
    fc.nat().map(String),
  );
  fc.assert(
    fc.property(text, simplified => {
      const key = audioKeyOf([{simplified}]);
      assert.match(key, /^([a-z]+[1-5]( , )?)*$/);
      assert.ok(syllablesOf(key).every(({base}) => bases.has(base)));
    }),
    {seed: 1, numRuns: 500},
  );
});
