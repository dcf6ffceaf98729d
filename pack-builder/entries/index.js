import {BuildError} from '../BuildError.js';
import {createEntry} from './createEntry.js';
import {foldVariants} from './foldVariants.js';
import {withOwnContent} from './ownContent.js';
import {createSupplementaryEntries} from './supplements.js';

const UNKNOWN_READING = 'xx5';

export const assertDistinctIds = entries => {
  const byId = new Map();
  for (const entry of entries) {
    const other = byId.get(entry.id);
    if (other) {
      throw new BuildError(
        `${other.simplified} [${other.reading}] and ${entry.simplified} [${entry.reading}] both have the id ${entry.id}.`,
      );
    }
    byId.set(entry.id, entry);
  }
};

/**
 * Downloaded sources only add headwords, after the npm ones are settled, so an
 * entry of the smaller pack is the same entry in the full one.
 */
export const mergeEntries = sources => {
  const dictionary = sources.cedict.records
    .filter(record => !record.reading.includes(UNKNOWN_READING))
    .map(record => createEntry(record))
    .filter(entry => entry.senses.length > 0);
  const core = withOwnContent(foldVariants(dictionary), sources);
  const entries = [...core, ...createSupplementaryEntries(sources, core)];
  assertDistinctIds(entries);
  return entries;
};
