import {encodeFeatures, extractFeatures} from '../../core/handwriting/index.js';
import {encodeStrokes} from '../../core/pack/strokes.js';
import {createComponentFinder} from './components.js';
import {listStrokeCharacters, readStrokes} from './readStrokes.js';

const SCHEMA = `
CREATE TABLE characters (
  codePoint INTEGER PRIMARY KEY,
  components TEXT NOT NULL, -- JSON: [{character, name?}]
  strokes BLOB NOT NULL     -- see decodeStrokes
);

CREATE TABLE handwriting_templates (
  strokeCount INTEGER NOT NULL,
  character TEXT NOT NULL,
  frequencyRank INTEGER NOT NULL, -- of the most frequent entry that contains it
  features TEXT NOT NULL,         -- see decodeFeatures
  PRIMARY KEY (strokeCount, character)
) WITHOUT ROWID;
`;

/** Maps each character of a headword to the lowest `frequencyRank` that it occurs in. */
const rankCharacters = entries => {
  const ranks = new Map();
  for (const {simplified, traditional, frequencyRank} of entries) {
    for (const character of simplified + traditional) {
      ranks.set(
        character,
        Math.min(ranks.get(character) ?? Infinity, frequencyRank),
      );
    }
  }
  return ranks;
};

/** Writes strokes, components and handwriting templates for the characters of `entries`. */
export const writeCharacters = (database, {entries}) => {
  const ranks = rankCharacters(entries);
  const characters = listStrokeCharacters().filter(character =>
    ranks.has(character),
  );
  const findComponents = createComponentFinder(new Set(characters));

  database.exec(SCHEMA);
  const insertCharacter = database.prepare(
    'INSERT INTO characters VALUES (?, ?, ?)',
  );
  const insertTemplate = database.prepare(
    'INSERT INTO handwriting_templates VALUES (?, ?, ?, ?)',
  );
  database.transaction(() => {
    for (const character of characters) {
      const strokes = readStrokes(character);
      const features = extractFeatures(strokes.map(stroke => stroke.median));
      insertCharacter.run(
        character.codePointAt(0),
        JSON.stringify(findComponents(character)),
        encodeStrokes(strokes),
      );
      insertTemplate.run(
        strokes.length,
        character,
        ranks.get(character),
        encodeFeatures(features),
      );
    }
  })();
};
