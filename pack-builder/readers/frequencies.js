import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {decode} from '@msgpack/msgpack';
import {readLines} from './lines.js';

// Both give a Map of spelling to 100 * log10(uses in a billion words).

export const readJiebaFrequencies = () => {
  const file = createRequire(import.meta.url).resolve(
    '@node-rs/jieba/dict.txt',
  );
  const rows = readLines(file).map(line => line.split(' '));
  const total = rows.reduce((sum, [, count]) => sum + Number(count), 0);
  return new Map(
    rows.map(([word, count]) => [
      word,
      Math.round(100 * Math.log10((count / total) * 1e9)),
    ]),
  );
};

export const readWordfreq = directory => {
  const file = path.join(
    directory,
    'wordfreq/wordfreq/data/large_zh.msgpack.gz',
  );
  // After a header, list n holds the words whose share of all text is 10^(-n/100).
  const [, ...lists] = decode(gunzipSync(readFileSync(file)));
  return new Map(
    lists.flatMap((words, index) => words.map(word => [word, 900 - index])),
  );
};
