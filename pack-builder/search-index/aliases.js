import {groupBy} from '../collections.js';

const MAX_DEFINITIONS = 4;
// A wordnet lists every lemma of a synset, including misleading ones ("sport" for 女运动员).
const ALIAS_SOURCES = new Set(['hsk', 'wiktionary', 'cedpane']);
const NEUTRAL_LABELS =
  /^\(((colloquial|informal|(in)?transitive|of [^,)]+)(, )?)+\) /;

const listUnlabelledDefinitions = ({definitions}) =>
  definitions
    .slice(0, MAX_DEFINITIONS)
    .map(text => text.replace(NEUTRAL_LABELS, ''))
    .filter(text => !text.startsWith('(') && !/\p{Script=Han}/u.test(text));

/**
 * Returns a function from an entry to its aliases: the definitions that other
 * sources give its headword, one array for each record. Aliases are searched but
 * never shown, so that "go home" finds 回家, whose sense is "to return home".
 */
export const createAliasLookup = supplements => {
  const records = supplements.filter(
    record => ALIAS_SOURCES.has(record.source) && !record.isName,
  );
  const recordsByHeadword = groupBy(
    records,
    record => record.traditional ?? record.simplified,
  );

  return entry => {
    if (entry.kind !== 'word' || !entry.everyday || entry.frequency === 0) {
      return [];
    }
    return (recordsByHeadword.get(entry.traditional) ?? [])
      .filter(record => record.source !== entry.source)
      .map(listUnlabelledDefinitions);
  };
};
