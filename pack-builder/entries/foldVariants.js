import {bestOf, bySimplified, groupBy} from '../collections.js';
import {findReferenced, referencesIn} from './references.js';
import {isOneCharacter} from './splitIntoWords.js';
import {toTraditional} from './scripts.js';

const VARIANT_OF = String.raw`(?:\w+ )?variant of [^\s,[)]+(?:\[[^\]]*\])?`;
// "variant of 念[nian4], to read aloud" or "woven mat (variant of 席[xi2])".
const VARIANT_NOTE = new RegExp(
  String.raw`^${VARIANT_OF},? ?| ?\(${VARIANT_OF}\) ?`,
);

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

/** Returns the entry that `sense` refers to, if it has the spelling and reading of `entry`. */
const findHomograph = (entry, sense, spellings) => {
  const note = VARIANT_NOTE.exec(sense.text)?.[0] ?? '';
  const reference = sense.pointer?.reference ?? referencesIn(note)[0];
  const target = reference && findReferenced(reference, spellings);
  const isHomograph =
    target?.simplified === entry.simplified &&
    target.reading.toLowerCase() === entry.reading.toLowerCase();
  return isHomograph ? target : null;
};

/** CC-CEDICT lists 臺北 and 台北 as equals. The spelling that OpenCC produces is kept. */
const findStandardSpelling = (entry, spellings) => {
  const duplicates = spellings
    .get(entry.simplified)
    .filter(
      other =>
        other.reading === entry.reading &&
        other.senses[0].text === entry.senses[0].text,
    );
  // The surnames 干 and 乾 have the same English, but are different names.
  if (
    duplicates.length === 1 ||
    (entry.isName && isOneCharacter(entry.simplified))
  ) {
    return entry;
  }
  const standard = toTraditional(entry.simplified);
  return bestOf(duplicates, other => Number(other.traditional === standard));
};

/** Follows variant references from `entry` to their end. A cycle leaves `entry` unfolded. */
const findMainEntry = (entry, spellings) => {
  const visited = new Set();
  let current = entry;
  while (!visited.has(current)) {
    visited.add(current);
    const next =
      findHomograph(current, current.senses[0], spellings) ??
      findStandardSpelling(current, spellings);
    if (next === current) {
      return current;
    }
    current = next;
  }
  return entry;
};

const mergeVariant = (mainEntry, variant) => {
  const isNewMeaning = ({text}) =>
    !mainEntry.senses.some(sense => sense.text.includes(text.split('; ')[0]));
  const meanings = variant.senses
    .filter(sense => !sense.pointer)
    .map(sense => ({
      ...sense,
      text: sense.text.replace(VARIANT_NOTE, ' ').trim(),
    }));
  mainEntry.senses.push(...meanings.filter(isNewMeaning));
  mainEntry.measureWordReferences.push(...variant.measureWordReferences);
  if (variant.traditional !== mainEntry.traditional) {
    mainEntry.variants.push(variant.traditional);
  }
};

/**
 * Folds 箇 into 個: a variant with the same simplified spelling and reading would
 * be a duplicate result row. Other variants keep an entry, since they occur in
 * texts, and `finishEntries` copies their target's senses.
 */
export const foldVariants = allEntries => {
  const entries = joinDuplicates(allEntries);
  const spellings = bySimplified(entries);
  const mainEntries = new Map(
    entries.map(entry => [entry, findMainEntry(entry, spellings)]),
  );
  for (const [entry, mainEntry] of mainEntries) {
    if (mainEntry !== entry) {
      mergeVariant(mainEntry, entry);
    }
  }

  const kept = entries.filter(entry => mainEntries.get(entry) === entry);
  for (const entry of kept) {
    // In simplified script, such a sense would read "里: variant of 里".
    const ownSenses = entry.senses.filter(
      sense => !(sense.pointer && findHomograph(entry, sense, spellings)),
    );
    if (ownSenses.length > 0) {
      entry.senses = ownSenses;
    }
  }
  return kept;
};
