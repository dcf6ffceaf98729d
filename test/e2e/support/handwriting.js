import {GLYPH_SIZE} from '../../../core/pack/strokes.js';
import {readStrokes} from '../../../pack-builder/characters/readStrokes.js';

export const getCandidates = page => page.getByTestId('candidate');

export const openHandwritingPad = page =>
  page.getByRole('button', {name: 'Draw a character'}).click();

/** Drags the mouse along `median`, whose points are in glyph units. */
export const drawStroke = async (page, median) => {
  const box = await page.getByRole('img', {name: 'Drawing area'}).boundingBox();
  const scale = box.height / GLYPH_SIZE;
  const moveTo = ([x, y]) =>
    page.mouse.move(box.x + x * scale, box.y + y * scale);
  await moveTo(median[0]);
  await page.mouse.down();
  for (const point of median.slice(1)) {
    await moveTo(point);
  }
  await page.mouse.up();
};

export const drawCharacter = async (page, character) => {
  for (const {median} of readStrokes(character)) {
    await drawStroke(page, median);
  }
};
