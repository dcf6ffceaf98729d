import {decodeStrokes} from '../pack/strokes.js';
import {decodeHex} from '../sql/decodeHex.js';
import {toWord} from './word.js';

const CHARACTER_SQL = `
  SELECT hex(strokes) AS strokesHex, components FROM characters WHERE codePoint = ?`;

/**
 * Returns `{strokes, components, readings}` for `character`. A character that
 * the stroke data lacks has empty `strokes` and `components`.
 */
export const readCharacter = async ({connection, store}, character) => {
  const row = await connection.get(CHARACTER_SQL, [character.codePointAt(0)]);
  const components = row ? JSON.parse(row.components) : [];
  const rowsBySpelling = await store.spelled([
    character,
    ...components.map(component => component.character),
  ]);
  const listWords = spelling =>
    (rowsBySpelling.get(spelling) ?? []).map(toWord);

  return {
    strokes: row ? decodeStrokes(decodeHex(row.strokesHex)) : [],
    components: components.map(component => ({
      character: component.character,
      name: component.name ?? null,
      word: listWords(component.character)[0] ?? null,
    })),
    readings: listWords(character),
  };
};
