import {readFileSync} from 'node:fs';
import path from 'node:path';
import {DATA_DIRECTORY} from './readStrokes.js';

export const CHARACTER_CREDITS = [
  {
    id: 'strokes',
    name: 'Hanzi Writer Data',
    what: 'Stroke order and handwriting',
    by: 'David Chanin and Make Me a Hanzi, from fonts by Arphic Technology',
    licence: 'Arphic Public License',
    url: 'https://github.com/chanind/hanzi-writer-data',
  },
  {
    id: 'cjk-decomp',
    name: 'CJK Decomposition Data',
    what: 'Components of characters',
    by: 'Gavin Grover',
    licence: 'ODC-By 1.0',
    url: 'https://github.com/amake/cjk-decomp',
  },
];

// Section 2a of the Arphic Public License requires a notice of modifications.
const MODIFICATION_NOTICE =
  'Modified for Cidou in January 2027: outlines and medians were flipped vertically, rounded and compressed.';

/** Returns the licence texts that every copy of the pack must include, by credit id. */
export const readCharacterNotices = () => {
  const licence = readFileSync(
    path.join(DATA_DIRECTORY, 'ARPHICPL.TXT'),
    'utf8',
  );
  return {strokes: `${MODIFICATION_NOTICE}\n\n${licence}`};
};
