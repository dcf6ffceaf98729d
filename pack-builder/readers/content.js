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
const sensitive = z.enum(['yes', 'no']);
const sentence = {chinese: text, english: text};

/** Each kind's columns. Its files are `<kind>.tsv` and `<kind>-<anything>.tsv`. */
const KINDS = {
  slang: {
    ...headword,
    register: z.enum(REGISTERS),
    sensitive,
    topic: text,
    meaning: text,
    ...sentence,
  },
  words: {...headword, english: text},
  phrases: {words: text, traditional: text, pinyin, english: text},
  dishes: {...headword, english: text},
  signs: {...headword, english: text},
  glosses: {word: text, pinyin, gloss: text},
  readings: {word: text, traditional: text, pinyin},
  warnings: {word: text, pinyin, sensitive},
  examples: {word: text, pinyin, ...sentence},
  polyphones: {word: text, pinyin, ...sentence},
};

/** Throws a BuildError that lists each `{row, message}` of `errors` with its file and line. */
export const rejectLines = errors => {
  if (errors.length > 0) {
    const lines = errors.map(({row, message}) => `${row.location}: ${message}`);
    throw new BuildError(
      ['Invalid lines in pack-builder/content:', ...lines].join('\n'),
    );
  }
};

const validateRow = (row, schema) => {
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

const readKind = (directory, kind, errors) => {
  const columns = Object.keys(KINDS[kind]);
  const schema = z.object(KINDS[kind]);
  const seen = new Map();
  const checkDuplicate = row => {
    const key =
      kind === 'examples' ? row.chinese : `${row.simplified} ${row.pinyin}`;
    const first = seen.get(key);
    seen.set(key, first ?? row.location);
    return first && `duplicate of ${first}`;
  };

  const readLine = (line, location) => {
    const cells = line.split('\t').map(cell => cell.trim());
    const fields = Object.fromEntries(
      columns.map((name, index) => [name, cells[index]]),
    );
    const simplified = fields.word ?? fields.words?.replaceAll(' ', '');
    const row = {simplified, ...fields, location};
    const message =
      cells.length === columns.length
        ? (validateRow(row, schema) ?? checkDuplicate(row))
        : `has ${cells.length} columns, expected ${columns.length}`;
    if (message) {
      errors.push({row, message});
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
        errors.push({
          row: {location: `${name}:1`},
          message: `the header must be ${columns.join(', ')}`,
        });
      }
      return lines.flatMap((line, index) =>
        line.trim() ? readLine(line, `${name}:${index + 2}`) : [],
      );
    });
};

/** Our own content by kind. Each row has its columns, `simplified` and `location`. */
export const readContent = (directory = CONTENT_DIRECTORY) => {
  const errors = [];
  const content = Object.fromEntries(
    Object.keys(KINDS).map(kind => [kind, readKind(directory, kind, errors)]),
  );
  rejectLines(errors);
  return content;
};
