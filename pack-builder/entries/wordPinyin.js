import {capitalize, formatReading} from '../../core/pinyin/index.js';
import {isOneCharacter, splitIntoWords} from './splitIntoWords.js';

const LONGEST_JOINED = 3;
const MIN_NAME_PART_FREQUENCY = 380;
const STANDS_ALONE = /[的了是在有和与之而也就都不没很我你他她把被]/;

/** In a term, loose characters belong to a neighbour: zhǔyìzhě, not zhǔyì zhě. */
const attachLooseCharacters = words => {
  const isLoose = word => isOneCharacter(word) && !STANDS_ALONE.test(word);
  const joined = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (
      isLoose(word) &&
      previous &&
      (isLoose(previous) || !isOneCharacter(previous))
    ) {
      joined[joined.length - 1] += word;
    } else {
      joined.push(word);
    }
  });
  return joined;
};

/** Gives an entry's pinyin with a space between the words of a phrase. */
export const createPinyinWriter = spellings => {
  const costOf = word => {
    const frequency = spellings.get(word)?.[0].frequency;
    if (isOneCharacter(word)) {
      return 1200 - (frequency ?? 0);
    }
    const isPart = frequency !== undefined && word.length <= LONGEST_JOINED;
    return isPart ? 1000 - frequency : undefined;
  };

  const wordsOf = ({simplified, senses}) => {
    const isSaying =
      simplified.includes('，') ||
      senses.some(
        ({labels}) => labels.includes('idiom') || labels.includes('proverb'),
      );
    const words = splitIntoWords(simplified, costOf);
    if (simplified.length === 4) {
      return isSaying || words.some(isOneCharacter) ? [simplified] : words;
    }
    return isSaying ? words : attachLooseCharacters(words);
  };

  const formatWords = (words, reading) => {
    const syllables = reading.split(' ');
    return words.map(word =>
      formatReading(syllables.splice(0, [...word].length).join(' ')),
    );
  };

  const isCommonWord = word => {
    const [entry] = spellings.get(word) ?? [];
    return (
      !isOneCharacter(word) &&
      entry.source === 'cedict' &&
      !entry.isName &&
      entry.frequency >= MIN_NAME_PART_FREQUENCY
    );
  };

  /** Splits 长江流域, but not a transliteration or a name that its capitals already split. */
  const formatCapitalized = ({simplified, reading, isName}) => {
    const words = splitIntoWords(simplified, costOf);
    const parts = formatWords(words, reading);
    const isCompound =
      !isOneCharacter(words[0]) &&
      words.slice(1).every(isCommonWord) &&
      !parts.some(part => part.includes(' '));
    if (!isCompound) {
      return formatReading(reading);
    }
    return (isName ? parts.map(capitalize) : parts).join(' ');
  };

  return entry => {
    const syllableCount = entry.reading.split(' ').length;
    if (
      syllableCount <= LONGEST_JOINED ||
      syllableCount !== [...entry.simplified].length
    ) {
      return formatReading(entry.reading);
    }
    if (/[A-Z]/.test(entry.reading)) {
      return formatCapitalized(entry);
    }
    return formatWords(wordsOf(entry), entry.reading)
      .join(' ')
      .replace(/ (,|r(?= |$))/g, '$1');
  };
};
