import {finishEntries} from './entries/finishEntries.js';
import {mergeEntries} from './entries/index.js';
import {applyGlosses} from './entries/ownContent.js';
import {chooseExamples} from './examples/chooseExamples.js';
import {parseSentences} from './examples/parseSentences.js';
import {rankEntries, rerankByUse} from './rank/index.js';

/** Turns what the readers gave into ranked entries and the sentences that use them. */
export const compile = sources => {
  const listed = rankEntries(mergeEntries(sources), sources);
  applyGlosses(listed, sources.content.glosses);
  finishEntries(listed);

  const sentences = parseSentences(listed, sources);
  const entries = rerankByUse(listed, sentences);
  for (const entry of entries) {
    entry.measureWords = entry.measureWordEntries.map(
      word => word.frequencyRank,
    );
  }
  chooseExamples(entries, sentences);
  return {entries, sentences};
};
