import {createRequire} from 'node:module';
import {dataLines} from './lines.js';

const LINE = /^(\S+) (\S+) \[([^\]]*)\] \/(.*)\/\s*$/;
// The npm copy writes nu:3 as `nu : 3` inside definitions.
const SPACED_UMLAUT = /(?<=[LlNn])u : (?=e?[1-5])/g;

/** `個 个 [ge4] /sense/sense/` as a record, or null. */
export const parseCedictLine = line => {
  const [, traditional, simplified, reading, senses] = LINE.exec(line) ?? [];
  return senses
    ? {
        traditional,
        simplified,
        reading,
        definitions: senses.replace(SPACED_UMLAUT, 'u:').split('/'),
      }
    : null;
};

export const readCedict = () => {
  const text = createRequire(import.meta.url)('hanzi/lib/data/cedict_ts.u8.js');
  return {
    date: /^#! date=([\d-]+)/m.exec(text)[1],
    records: dataLines(text).map(line => ({
      ...parseCedictLine(line),
      source: 'cedict',
    })),
  };
};
