import {createSegmenter, hasHanzi} from '../../core/segmentation/index.js';
import {bySimplified} from '../collections.js';
import {entriesReadAs} from '../entries/ownContent.js';
import {toTraditional} from '../entries/scripts.js';
import {rejectLines} from '../readers/content.js';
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

const tidy = text =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(
      /(?<=\p{sc=Han}) *([,?!:;]|\.(?!\.)) */gu,
      (_, mark) => FULL_WIDTH[mark],
    )
    .replace(/(?<=\P{ASCII})\s+(?=\P{ASCII})/gu, '')
    .trim();

/** Of entries that look and sound alike (面 and 麵), OpenCC's phrase lists pick one. */
const withTraditionalChoice = (tokens, spellings) => {
  let converted;
  let offset = 0;
  return tokens.map(({text, entry}) => {
    const start = offset;
    offset += text.length;
    const alike = entry
      ? spellings
          .get(entry.simplified)
          .filter(({reading}) => reading === entry.reading)
      : [];
    if (alike.length < 2) {
      return {text, entry};
    }
    converted ??= toTraditional(tokens.map(token => token.text).join(''));
    const traditional = converted.slice(start, offset);
    return {
      text,
      entry: alike.find(other => other.traditional === traditional) ?? entry,
    };
  });
};

const toSentence = (segments, spellings, fields) => {
  const tokens = withTraditionalChoice(segments, spellings);
  const writeIn = script =>
    tokens.map(({text, entry}) => entry?.[script] ?? text).join('');
  return {
    id: null,
    sourceId: null,
    ...fields,
    simplified: writeIn('simplified'),
    traditional: writeIn('traditional'),
    tokens,
  };
};

const parseOwn = ({content, supplements}, {segment, spellings}) => {
  const problems = [];
  const hasEveryHeadword = supplements.length > 0;
  const sentences = [...content.examples, ...content.slang].flatMap(row => {
    const [entry] = entriesReadAs(row, spellings).sort(
      (a, b) =>
        (b.traditional === row.traditional) -
        (a.traditional === row.traditional),
    );
    const tokens = entry && segmentAround(row.chinese, entry, segment);
    if (entry && !tokens) {
      problems.push({
        row,
        problem: `${row.simplified} is not read ${row.pinyin} in its sentence`,
      });
    } else if (!entry && hasEveryHeadword) {
      problems.push({
        row,
        problem: `${row.simplified} ${row.pinyin} is no entry`,
      });
    }
    const fields = {
      en: row.english,
      source: 'cidou',
      writtenFor: entry,
      isSlang: 'register' in row,
      sensitive: row.sensitive === 'yes',
    };
    return tokens ? toSentence(tokens, spellings, fields) : [];
  });
  rejectLines(problems);
  return sentences;
};

/** Every usable sentence once, ours first, split into the ranked entries that it uses. */
export const parseSentences = (entries, sources) => {
  // Phrase entries are excluded, so 坏习惯 is tokenized as 坏 and 习惯.
  const segment = createSegmenter(entries.filter(entry => !entry.isPhrase));
  const spellings = bySimplified(entries);
  const own = parseOwn(sources, {segment, spellings});

  const wordingOf = text => text.replace(/[^\p{L}\p{N}]/gu, '');
  const seen = new Set(own.map(({simplified}) => wordingOf(simplified)));
  const borrowed = sources.sentences.flatMap(({simplified, ...fields}) => {
    const text = tidy(simplified);
    if (text.length > LONGEST_SENTENCE || seen.has(wordingOf(text))) {
      return [];
    }
    seen.add(wordingOf(text));
    const tokens = segment(text);
    const isReadable = tokens.every(token =>
      token.entry
        ? token.entry.simplified === token.text
        : !hasHanzi(token.text),
    );
    return isReadable ? toSentence(tokens, spellings, fields) : [];
  });
  return [...own, ...borrowed];
};
