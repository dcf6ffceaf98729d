import {deflateSync, inflateSync, strFromU8, strToU8} from 'fflate';

/** The side length of the square that outlines and medians are drawn in. */
export const GLYPH_SIZE = 1024;

/** Compresses `strokes`, an array of `{outline, median}`. */
export const encodeStrokes = strokes =>
  deflateSync(strToU8(JSON.stringify(strokes)));

export const decodeStrokes = bytes => JSON.parse(strFromU8(inflateSync(bytes)));
