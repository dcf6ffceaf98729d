import {createSegmenter, hasHanzi} from '../../core/segmentation/index.js';
import {bestOf, bySimplified} from '../collections.js';
import {entriesReadAs} from '../entries/ownContent.js';
import {rejectLines} from '../readers/content.js';
import {resolveHomographs} from './resolveHomographs.js';
import {segmentAround} from './segmentAround.js';

const LONGEST_SENTENCE = 50;
const FULL_WIDTH = {
  ',': '，',
  '.': '。',
  '?': '？',
  '!': '！',
  ':': '：',
  ';': '；',
};
const PAIRED_PUNCTUATION =
  /“[^“”]*”|「[^「」]*」|《[^《》]*》|（[^（）]*）|"[^"]*"/g;

const tidy = text =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(
      /(?<=\p{sc=Han}) *([,?!:;]|\.(?!\.)) */gu,
      (_, mark) => FULL_WIDTH[mark],
    )
    .replace(/(?<=\P{ASCII})\s+(?=\P{ASCII})/gu, '')
    .trim();

const hasUnpairedPunctuation = text =>
  /[“”「」《》（）"]/.test(text.replace(PAIRED_PUNCTUATION, ''));

const stripPunctuation = text => text.replace(/[^\p{L}\p{N}]/gu, '');

const createSentence = (tokens, fields) => {
  const joinTokens = script =>
    tokens.map(({text, entry}) => entry?.[script] ?? text).join('');
  return {
    id: null,
    sourceId: null,
    ...fields,
    simplified: joinTokens('simplified'),
    traditional: joinTokens('traditional'),
    tokens,
  };
};

/** Returns null if `row.chinese` does not contain `entry` with its reading. */
const parseOwnSentence = (row, entry, lexicon) => {
  const segments = segmentAround(row.chinese, entry, lexicon.segment);
  if (!segments) {
    return null;
  }
  const tokens = resolveHomographs(segments, row.english, lexicon);
  // The row fixes the reading. Among entries with that reading, the resolved one is kept.
  const wordToken =
    tokens[segments.findIndex(segment => segment.entry === entry)];
  if (
    wordToken &&
    (row.traditional || wordToken.entry.reading !== entry.reading)
  ) {
    wordToken.entry = entry;
  }
  return createSentence(tokens, {
    en: row.english,
    source: 'cidou',
    writtenFor: wordToken?.entry ?? entry,
    isSlang: 'register' in row,
    sensitive: row.sensitive === 'yes',
  });
};

const parseOwnSentences = ({content, supplements}, lexicon) => {
  const errors = [];
  const sentences = [];
  for (const row of [
    ...content.examples,
    ...content.polyphones,
    ...content.slang,
  ]) {
    const entry = bestOf(entriesReadAs(row, lexicon.spellings), candidate =>
      Number(candidate.traditional === row.traditional),
    );
    const sentence = entry && parseOwnSentence(row, entry, lexicon);
    if (sentence) {
      sentences.push(sentence);
    } else if (entry) {
      errors.push({
        row,
        message: `${row.simplified} is not read ${row.pinyin} in its sentence`,
      });
    } else if (supplements.length > 0) {
      // Without supplements, the word may be one that only they have.
      errors.push({
        row,
        message: `no entry matches ${row.simplified} ${row.pinyin}`,
      });
    }
  }
  rejectLines(errors);
  return sentences;
};

/** Returns every usable sentence once, ours first, tokenized into `entries`. */
export const parseSentences = (entries, sources, isTranslated) => {
  const lexicon = {
    // Phrase entries are excluded, so 坏习惯 is tokenized as 坏 and 习惯.
    segment: createSegmenter(entries.filter(entry => !entry.isPhrase)),
    spellings: bySimplified(entries),
    isTranslated,
  };
  const ownSentences = parseOwnSentences(sources, lexicon);

  const seen = new Set(
    ownSentences.map(({simplified}) => stripPunctuation(simplified)),
  );
  const corpusSentences = sources.sentences.flatMap(
    ({simplified, ...fields}) => {
      const text = tidy(simplified);
      const key = stripPunctuation(text);
      if (
        text.length > LONGEST_SENTENCE ||
        seen.has(key) ||
        hasUnpairedPunctuation(text)
      ) {
        return [];
      }
      seen.add(key);
      const tokens = lexicon.segment(text);
      const isReadable = tokens.every(token =>
        token.entry
          ? token.entry.simplified === token.text
          : !hasHanzi(token.text),
      );
      return isReadable
        ? createSentence(resolveHomographs(tokens, fields.en, lexicon), fields)
        : [];
    },
  );
  return [...ownSentences, ...corpusSentences];
};
