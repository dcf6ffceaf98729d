import {readFileSync} from 'node:fs';
import path from 'node:path';
import YAML from 'yaml';

const SENTENCE_LEVELS = [1, 2, 3, 4, 5, 6];

const lowestLevel = (tags, syllabus) =>
  tags
    .filter(tag => tag.startsWith(syllabus))
    .map(tag => Number(tag.slice(1)))
    .sort()[0];

/** A word's level is that of HSK 3.0, or of HSK 2.0 where only that lists it. */
export const readHskWords = directory =>
  JSON.parse(
    readFileSync(
      path.join(directory, 'hsk-vocabulary/complete.min.json'),
      'utf8',
    ),
  ).map(({s: simplified, l: tags, f: forms}) => ({
    simplified,
    level: lowestLevel(tags, 'n') ?? lowestLevel(tags, 'o'),
    records: forms.map(form => ({
      simplified,
      traditional: form.t,
      pinyin: form.i.y
        .replaceAll(/ (?=[aāáǎàoōóǒòeēéěè])/g, "'")
        .replaceAll(' ', ''),
      definitions: form.m.map(text => text.toLowerCase()),
      source: 'hsk',
    })),
  }));

export const readHskSentences = directory =>
  SENTENCE_LEVELS.flatMap(level => {
    const file = path.join(
      directory,
      `hsk-sentences/data/sentences/hsk${level}.yaml`,
    );
    return YAML.parse(readFileSync(file, 'utf8')).sentences;
  }).map(({chinese, en}) => ({
    simplified: chinese,
    en,
    source: 'hsk-sentences',
  }));
