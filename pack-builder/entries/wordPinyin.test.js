import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compileDictionary} from '../../test/support/builderInputs.js';

const CASES = [
  ['欧洲', 'Ou1 zhou1', 'Ōuzhōu'],
  ['西安', 'Xi1 an1', "Xī'ān"],
  ['女', 'nu:3', 'nǚ'],
  ['一下儿', 'yi1 xia4 r5', 'yīxiàr'],
  ['妈妈', 'ma1 ma5', 'māma'],
  ['毛泽东', 'Mao2 Ze2 dong1', 'Máo Zédōng'],
  ['公共', 'gong1 gong4', 'gōnggòng'],
  ['汽车', 'qi4 che1', 'qìchē'],
  ['公共汽车', 'gong1 gong4 qi4 che1', 'gōnggòng qìchē'],
  ['长江', 'Chang2 jiang1', 'Chángjiāng'],
  ['流域', 'liu2 yu4', 'liúyù'],
  ['长江流域', 'Chang2 jiang1 liu2 yu4', 'Chángjiāng Liúyù'],
  ['马来', 'Ma3 lai2', 'Mǎlái'],
  ['西亚', 'Xi1 ya4', 'Xīyà'],
  ['马来西亚', 'Ma3 lai2 xi1 ya4', 'Mǎláixīyà'],
];

const {findEntry} = compileDictionary({
  cedict: CASES.map(
    ([word, reading]) => `${word} ${word} [${reading}] /meaning/`,
  ),
  frequencies: Object.fromEntries(CASES.map(([word]) => [word, 450])),
});

for (const [word, reading, expected] of CASES) {
  test(`writes ${reading} as ${expected}`, () => {
    assert.equal(findEntry(word).pinyin, expected);
  });
}
