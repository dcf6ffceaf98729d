import {readFileSync} from 'node:fs';
import path from 'node:path';
import YAML from 'yaml';

const SENTENCE_LEVELS = [1, 2, 3, 4, 5, 6];

const lowestLevel = (tags, syllabus) =>
  tags
    .filter(tag => tag.startsWith(syllabus))
    .map(tag => Number(tag.slice(1)))
    .sort()[0];

/** Maps each word to its HSK 3.0 level, or to its HSK 2.0 level if only that lists it. */
export const readHskLevels = directory => {
  const file = path.join(directory, 'hsk-vocabulary/complete.min.json');
  return new Map(
    JSON.parse(readFileSync(file, 'utf8')).map(({s: simplified, l: tags}) => [
      simplified,
      lowestLevel(tags, 'n') ?? lowestLevel(tags, 'o'),
    ]),
  );
};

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
