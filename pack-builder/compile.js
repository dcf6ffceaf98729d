import {finishEntries} from './entries/finishEntries.js';
import {mergeEntries} from './entries/index.js';
import {applyGlosses} from './entries/ownContent.js';
import {chooseExamples} from './examples/chooseExamples.js';
import {parseSentences} from './examples/parseSentences.js';
import {createTranslationMatcher} from './examples/translationEvidence.js';
import {rankEntries, rerankByUse} from './rank/index.js';

/** Returns the finished entries, ranked by the frequency lists. */
export const compileEntries = sources => {
  const entries = rankEntries(mergeEntries(sources), sources);
  applyGlosses(entries, sources.content.glosses);
  finishEntries(entries);
  return entries;
};

/** Links the entries to their example sentences, and assigns their final ranks. */
export const linkExamples = (compiledEntries, sources) => {
  const isTranslated = createTranslationMatcher();
  const sentences = parseSentences(compiledEntries, sources, isTranslated);
  const entries = rerankByUse(compiledEntries, sentences, isTranslated);
  for (const entry of entries) {
    entry.measureWords = entry.measureWordEntries.map(
      word => word.frequencyRank,
    );
  }
  chooseExamples(entries, sentences, isTranslated);
  return {entries, sentences};
};
