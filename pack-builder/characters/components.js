import {createRequire} from 'node:module';
import path from 'node:path';
import {dataLines, readTabbed} from '../readers/lines.js';

const NAMES_FILE = path.join(import.meta.dirname, '../content/components.tsv');

// `好:a(女,子)` is the character, its layout code and its parts.
const DECOMPOSITION_LINE = /^(.+?):(.+?)\((.*)\)$/u;

// These layouts modify, reflect or rotate a part, so the part does not appear as written.
const TRANSFORMING_LAYOUT = /^(c|m|ref|rot|rref|rrot)/;
const SINGLE_STROKE = /^[\u31c0-\u31e3一丨丿丶亅乚]$/u;

const KANGXI_RADICAL_COUNT = 214;
const FIRST_KANGXI_CODE_POINT = 0x2f00;
const KANGXI_RADICALS = new Set(
  Array.from({length: KANGXI_RADICAL_COUNT}, (_, index) =>
    String.fromCodePoint(FIRST_KANGXI_CODE_POINT + index).normalize('NFKC'),
  ),
);

const readDecompositions = () => {
  const text = createRequire(import.meta.url)(
    'hanzi/lib/data/cjk-decomp.txt.js',
  );
  const decompositions = new Map();
  for (const line of dataLines(text)) {
    const [, character, layout, parts] = DECOMPOSITION_LINE.exec(line) ?? [];
    if (parts && !TRANSFORMING_LAYOUT.test(layout)) {
      decompositions.set(character, {layout, parts: parts.split(',')});
    }
  }
  return decompositions;
};

/**
 * Returns `findComponents(character)`, which lists `{character, name?}`. A part
 * that is neither in `knownCharacters` nor named is replaced by its own parts
 * if all of them resolve, and omitted otherwise.
 */
export const createComponentFinder = knownCharacters => {
  const decompositions = readDecompositions();
  const names = new Map(readTabbed(NAMES_FILE).slice(1));

  const resolvePart = part => {
    if (SINGLE_STROKE.test(part)) {
      return [];
    }
    if (names.has(part) || knownCharacters.has(part)) {
      return [part];
    }
    const subparts = decompositions.get(part)?.parts.map(resolvePart) ?? [];
    const isComplete = subparts.every(resolved => resolved.length > 0);
    return isComplete ? subparts.flat() : [];
  };

  return character => {
    if (KANGXI_RADICALS.has(character) || names.has(character)) {
      return [];
    }
    const parts = decompositions.get(character)?.parts.flatMap(resolvePart);
    return [...new Set(parts)].map(part => ({
      character: part,
      name: names.get(part),
    }));
  };
};
