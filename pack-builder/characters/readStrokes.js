import {readFileSync, readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import svgpath from 'svgpath';

export const DATA_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('hanzi-writer-data/package.json'),
);
const CHARACTER_FILE = /^\p{Script=Han}\.json$/u;

// The source's y axis points up, and the top of the glyph is at y = 900.
const SOURCE_TOP_Y = 900;

export const listStrokeCharacters = () =>
  readdirSync(DATA_DIRECTORY)
    .filter(fileName => CHARACTER_FILE.test(fileName))
    .map(fileName => path.basename(fileName, '.json'))
    .sort();

/** Returns the `{outline, median}` of each stroke, with y pointing down. */
export const readStrokes = character => {
  const file = path.join(DATA_DIRECTORY, `${character}.json`);
  const {strokes, medians} = JSON.parse(readFileSync(file, 'utf8'));
  return strokes.map((outline, index) => ({
    // Relative coordinates are smaller numbers, so they compress better.
    outline: svgpath(outline)
      .matrix([1, 0, 0, -1, 0, SOURCE_TOP_Y])
      .round(0)
      .rel()
      .toString(),
    median: medians[index].map(([x, y]) => [
      Math.round(x),
      Math.round(SOURCE_TOP_Y - y),
    ]),
  }));
};
