import Database from 'better-sqlite3';
import {countAudio} from './audio/index.js';

const HAS_SLANG_SENSE = `EXISTS (
  SELECT 1 FROM json_tree(senses)
  WHERE path LIKE '%.labels' AND atom IN ('slang', 'Internet slang'))`;

/** The figures of `npm run pack:stats`, counted from the file. */
export const countPack = ({file, manifest}) => {
  const database = new Database(file, {readonly: true});
  const valueOf = sql => database.prepare(sql).pluck().get();
  const count = condition =>
    valueOf(`SELECT count(*) FROM entries WHERE ${condition}`);
  try {
    return {
      entries: count('1'),
      headwords: valueOf('SELECT count(DISTINCT simplified) FROM entries'),
      sizeBytes: manifest.sizeBytes,
      ...countAudio(database),
      withExample: count('examples IS NOT NULL'),
      slang: count(HAS_SLANG_SENSE),
      hskWords: count('hskLevel'),
      hskWithExample: count('hskLevel AND examples IS NOT NULL'),
      bySource: Object.fromEntries(
        database
          .prepare(
            'SELECT source, count(*) FROM entries GROUP BY 1 ORDER BY 2 DESC',
          )
          .raw()
          .all(),
      ),
    };
  } finally {
    database.close();
  }
};
