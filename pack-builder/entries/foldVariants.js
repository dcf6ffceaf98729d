import {bySimplified, groupBy} from '../collections.js';
import {findReferenced} from './references.js';

const sameSound = (a, b) => a.reading.toLowerCase() === b.reading.toLowerCase();

const joinDuplicates = entries =>
  [
    ...groupBy(
      entries,
      e => `${e.traditional} ${e.simplified} ${e.reading}`,
    ).values(),
  ].map(([first, ...others]) => {
    first.senses.push(...others.flatMap(other => other.senses));
    return first;
  });

/**
 * Folds 箇 into 個: a variant that looks and sounds the same in simplified
 * characters would be a second, empty row. Other variants keep an entry, since
 * they occur in texts, and borrow their meaning later.
 */
export const foldVariants = allEntries => {
  const entries = joinDuplicates(allEntries);
  const spellings = bySimplified(entries);
  const isVariantOnly = entry =>
    entry.senses.every(sense => sense.pointer?.kind === 'variant');

  const twinOf = (entry, {pointer}) => {
    const target = pointer && findReferenced(pointer.reference, spellings);
    return target?.simplified === entry.simplified && sameSound(target, entry)
      ? target
      : null;
  };
  const mainEntryOf = entry => {
    const twins = entry.senses.map(sense => twinOf(entry, sense));
    const isFoldable = twins.every(
      twin => twin && twin !== entry && !isVariantOnly(twin),
    );
    return isFoldable ? twins[0] : null;
  };

  const mainEntries = new Map(
    entries.map(entry => [entry, mainEntryOf(entry)]),
  );
  for (const [entry, main] of mainEntries) {
    const ownSenses = entry.senses.filter(sense => !twinOf(entry, sense));
    if (main) {
      main.variants.push(entry.traditional);
    } else if (ownSenses.length > 0) {
      entry.senses = ownSenses;
    }
  }
  return entries.filter(entry => !mainEntries.get(entry));
};
