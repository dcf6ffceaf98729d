import {formatReading} from '../../core/pinyin/index.js';
import {isOneCharacter, splitIntoWords} from './splitIntoWords.js';

const LONGEST_JOINED = 3;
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

  return entry => {
    const syllables = entry.reading.split(' ');
    const isPhrase =
      syllables.length > LONGEST_JOINED &&
      syllables.length === [...entry.simplified].length &&
      !/[A-Z]/.test(entry.reading);
    if (!isPhrase) {
      return formatReading(entry.reading);
    }
    return wordsOf(entry)
      .map(word =>
        formatReading(syllables.splice(0, [...word].length).join(' ')),
      )
      .join(' ')
      .replace(/ (,|r(?= |$))/g, '$1');
  };
};
