import {formatReading} from '../../core/pinyin/index.js';
import {bySimplified, unique} from '../collections.js';
import {extendGloss, removeParentheticals, splitMeanings} from './gloss.js';
import {
  findReferenced,
  hasNotation,
  referencesIn,
  replaceReferences,
} from './references.js';
import {summarizeSenses} from './summarizeSenses.js';
import {createPinyinWriter} from './wordPinyin.js';

const MAX_BORROWED_SENSES = 4;

/** An entry that says only "see X" gets X's meanings, ahead of the link. */
const meaningsOf = (entry, spellings, visited = []) => {
  const own = entry.senses.filter(sense => !sense.pointer);
  if (own.length > 0 || visited.includes(entry)) {
    return own;
  }
  return entry.senses
    .filter(({pointer}) => pointer.kind !== 'part')
    .map(({pointer}) => findReferenced(pointer.reference, spellings))
    .filter(Boolean)
    .flatMap(target => meaningsOf(target, spellings, [...visited, entry]))
    .slice(0, MAX_BORROWED_SENSES);
};

const withLinks = (sense, entry, spellings) => {
  if (!hasNotation(sense.text)) {
    return {...sense, traditionalText: sense.text, links: []};
  }
  const find = reference => findReferenced(reference, spellings);
  const writeIn = script =>
    replaceReferences(sense.text, reference =>
      reference.reading && !find(reference)
        ? `${reference[script]} ${formatReading(reference.reading)}`
        : reference[script],
    );
  const links = unique(referencesIn(sense.text).map(find))
    .filter(target => target && target !== entry)
    .map(({id, simplified, traditional, pinyin}) => ({
      entryId: id,
      simplified,
      traditional,
      pinyin,
    }));
  return {
    ...sense,
    text: writeIn('simplified'),
    traditionalText: writeIn('traditional'),
    links,
  };
};

/** Extends the gloss "used in 麒麟" with the meaning of that compound. */
const explainBoundCharacter = (entry, spellings) => {
  const [{pointer, text}] = entry.senses;
  if (pointer?.kind !== 'part' || entry.gloss !== text) {
    return;
  }
  const compound = findReferenced(pointer.reference, spellings);
  if (compound && !compound.sensitive) {
    const [meaning] = splitMeanings({text: compound.gloss});
    entry.gloss = extendGloss(
      entry.gloss,
      ` (${removeParentheticals(meaning)})`,
    );
  }
};

/** Completes ranked entries: pinyin, links, measure words, gloss, register, sensitivity. */
export const finishEntries = entries => {
  const spellings = bySimplified(entries);
  const writePinyin = createPinyinWriter(spellings);
  for (const entry of entries) {
    entry.pinyin ??= writePinyin(entry);
  }
  const allSenses = entries.map(entry =>
    unique([...meaningsOf(entry, spellings), ...entry.senses]),
  );
  entries.forEach((entry, index) => {
    entry.senses = allSenses[index].map(sense =>
      withLinks(sense, entry, spellings),
    );
    entry.measureWordEntries = unique(
      entry.measureWordReferences.map(reference =>
        findReferenced(reference, spellings),
      ),
    ).filter(Boolean);
    summarizeSenses(entry);
  });
  entries.forEach(entry => explainBoundCharacter(entry, spellings));
};
