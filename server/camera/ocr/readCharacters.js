import {readFile} from 'node:fs/promises';
import {parse} from 'yaml';

/**
 * Reads a recognition model's character list in either of PaddleOCR's formats:
 * an exported .yml config, or a text file with one character per line.
 */
export const readCharacters = async charactersPath => {
  const content = await readFile(charactersPath, 'utf8');
  if (!charactersPath.endsWith('.yml')) {
    return content.split('\n').filter(Boolean);
  }
  // The failsafe schema parses scalars such as 1 and ~ as strings.
  return parse(content, {schema: 'failsafe'}).PostProcess.character_dict;
};
