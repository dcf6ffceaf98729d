import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {REGISTERS} from '../../core/pack/format.js';
import {parseSyllable} from '../../core/pinyin/index.js';
import {BuildError} from '../BuildError.js';
import {isAllHanzi} from '../entries/scripts.js';

const CONTENT_DIRECTORY = path.join(import.meta.dirname, '..', 'content');

const text = z.string().min(1, 'is empty');
const pinyin = text.refine(
  reading =>
    reading
      .split(' ')
      .every(part => parseSyllable(part) || /^([A-Za-z]+|[,·])$/.test(part)),
  'is not numbered pinyin',
);
const headword = {simplified: text, traditional: text, pinyin};
const sentence = {chinese: text, english: text};

/** Each kind's columns. Its files are `<kind>.tsv` and `<kind>-<anything>.tsv`. */
const KINDS = {
  slang: {
    ...headword,
    register: z.enum(REGISTERS),
    sensitive: z.enum(['yes', 'no']),
    topic: text,
    meaning: text,
    ...sentence,
  },
  dishes: {...headword, english: text},
  signs: {...headword, english: text},
  glosses: {word: text, pinyin, gloss: text},
  readings: {word: text, traditional: text, pinyin},
  examples: {word: text, pinyin, ...sentence},
};

/** Fails the build with every `{row, problem}`, each named by its file and line. */
export const rejectLines = problems => {
  if (problems.length > 0) {
    const lines = problems.map(({row, problem}) => `${row.where}: ${problem}`);
    throw new BuildError(['Some content is wrong:', ...lines].join('\n'));
  }
};

const problemOf = (row, schema) => {
  const [issue] = schema.safeParse(row).error?.issues ?? [];
  if (issue) {
    return `${issue.path[0]} ${issue.message}`;
  }
  const length = [...row.simplified].length;
  if (
    isAllHanzi(row.simplified) &&
    row.pinyin.split(' ').filter(parseSyllable).length !== length
  ) {
    return `${row.simplified} needs ${length} numbered syllables`;
  }
  if (row.traditional && [...row.traditional].length !== length) {
    return `${row.traditional} is not as long as ${row.simplified}`;
  }
  if (row.chinese && !row.chinese.includes(row.simplified)) {
    return `${row.simplified} does not occur in its sentence`;
  }
  return null;
};

const readKind = (directory, kind, problems) => {
  const columns = Object.keys(KINDS[kind]);
  const schema = z.object(KINDS[kind]);
  const seen = new Map();
  const duplicateOf = row => {
    const key =
      kind === 'examples' ? row.chinese : `${row.simplified} ${row.pinyin}`;
    const first = seen.get(key);
    seen.set(key, first ?? row.where);
    return first && `repeats ${first}`;
  };

  const readLine = (line, where) => {
    const cells = line.split('\t').map(cell => cell.trim());
    const fields = Object.fromEntries(
      columns.map((name, index) => [name, cells[index]]),
    );
    const row = {simplified: fields.word, ...fields, where};
    const problem =
      cells.length === columns.length
        ? (problemOf(row, schema) ?? duplicateOf(row))
        : `has ${cells.length} columns, not ${columns.length}`;
    if (problem) {
      problems.push({row, problem});
    }
    return row;
  };

  return readdirSync(directory)
    .filter(name => new RegExp(`^${kind}(-.+)?\\.tsv$`).test(name))
    .sort()
    .flatMap(name => {
      const [header, ...lines] = readFileSync(
        path.join(directory, name),
        'utf8',
      ).split('\n');
      if (header.trim() !== columns.join('\t')) {
        problems.push({
          row: {where: `${name}:1`},
          problem: `the header must be ${columns.join(', ')}`,
        });
      }
      return lines.flatMap((line, index) =>
        line.trim() ? readLine(line, `${name}:${index + 2}`) : [],
      );
    });
};

/** Our own content by kind. Each row has its columns, `simplified` and `where`. */
export const readContent = (directory = CONTENT_DIRECTORY) => {
  const problems = [];
  const content = Object.fromEntries(
    Object.keys(KINDS).map(kind => [kind, readKind(directory, kind, problems)]),
  );
  rejectLines(problems);
  return content;
};
