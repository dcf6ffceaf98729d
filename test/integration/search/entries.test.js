import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_EXAMPLES} from '../../../core/pack/format.js';
import {openTestDictionary} from '../../support/dictionary.js';

const dictionary = await openTestDictionary();

const getEntry = async (headword, pinyin) => {
  const [words] = await dictionary.match([headword]);
  const word = pinyin ? words.find(each => each.pinyin === pinyin) : words[0];
  return dictionary.entry(word.id);
};

const listHeadwords = words => words.map(word => word.simplified);

test('an unknown id has no entry', async () => {
  assert.equal(await dictionary.entry(1), null);
});

test('an entry lists its measure words', async () => {
  const {measureWords} = await getEntry('电脑');
  assert.deepEqual(listHeadwords(measureWords), ['台']);
});

test('an entry lists the other readings of its headword', async () => {
  const {otherReadings} = await getEntry('长', 'cháng');
  assert.deepEqual(
    otherReadings.map(word => word.pinyin),
    ['zhǎng'],
  );
});

test('characters have the reading that they take in the word', async () => {
  const {characters} = await getEntry('银行');
  assert.deepEqual(
    characters.map(word => word.pinyin),
    ['yín', 'háng'],
  );
});

test('containedIn includes a word with the same reading', async () => {
  const {containedIn} = await getEntry('行', 'háng');
  assert.ok(listHeadwords(containedIn).includes('银行'));
});

test('containedIn excludes a word with another reading', async () => {
  const {containedIn} = await getEntry('行', 'xíng');
  assert.ok(!listHeadwords(containedIn).includes('银行'));
});

test('containedIn of an ordinary entry excludes sensitive words', async () => {
  assert.equal((await getEntry('他妈的')).sensitive, true);
  const {containedIn} = await getEntry('妈');
  assert.ok(!listHeadwords(containedIn).includes('他妈的'));
});

test('the gloss of an ordinary entry omits its sensitive sense', async () => {
  const {gloss, senses} = await getEntry('干', 'gàn');
  const sensitiveSense = senses.find(sense => sense.sensitive);
  assert.ok(!gloss.includes(sensitiveSense.text));
});

test('an example links to the entry that it illustrates', async () => {
  const {id, examples} = await getEntry('躺平');
  assert.ok(examples[0].tokens.some(token => token.entryId === id));
});

test('an example names a source in the credits', async () => {
  const {examples} = await getEntry('躺平');
  const {credits} = await dictionary.info();
  assert.ok(credits.some(credit => credit.id === examples[0].source));
});

test('examplesAreOfParts is false for an entry with its own examples', async () => {
  assert.equal((await getEntry('躺平')).examplesAreOfParts, false);
});

test('examplesAreOfParts is true for an entry without its own examples', async () => {
  assert.equal((await getEntry('红烧牛肉面')).examplesAreOfParts, true);
});

test('examples of parts are capped at MAX_EXAMPLES', async () => {
  const {examples} = await getEntry('红烧牛肉面');
  assert.ok(examples.length > 0 && examples.length <= MAX_EXAMPLES);
});

test('words returns the known ids in the requested order', async () => {
  const [[cat], [dog]] = await dictionary.match(['猫', '狗']);
  const words = await dictionary.words([dog.id, 1, cat.id]);
  assert.deepEqual(listHeadwords(words), ['狗', '猫']);
});

test('studyWords excludes sensitive entries', async () => {
  const words = await dictionary.studyWords({limit: 100_000});
  assert.deepEqual(
    words.filter(word => word.sensitive),
    [],
  );
});
