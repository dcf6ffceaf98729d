import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {list} from 'tar';

const parseArticles = files => {
  const fileEnding = suffix =>
    files.find(({name}) => name.endsWith(suffix)).bytes;
  const index = fileEnding('.idx');
  const texts = gunzipSync(fileEnding('.dict.dz'));
  const articles = [];
  // Each index record is a headword, a zero byte, and a 32-bit offset and length.
  for (let at = 0; at < index.length;) {
    const end = index.indexOf(0, at);
    const offset = index.readUInt32BE(end + 1);
    articles.push({
      headword: index.toString('utf8', at, end),
      html: texts.toString(
        'utf8',
        offset,
        offset + index.readUInt32BE(end + 5),
      ),
    });
    at = end + 9;
  }
  return articles;
};

export const readStardictFolder = folder =>
  parseArticles(
    readdirSync(folder).map(name => ({
      name,
      bytes: readFileSync(path.join(folder, name)),
    })),
  );

export const readStardictArchive = file => {
  const files = [];
  list({
    file,
    sync: true,
    onReadEntry: entry => {
      const chunks = [];
      entry.on('end', () =>
        files.push({name: entry.path, bytes: Buffer.concat(chunks)}),
      );
      entry.on('data', chunk => chunks.push(chunk));
    },
  });
  return parseArticles(files);
};
