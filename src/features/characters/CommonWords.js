import {WordSection} from '../../components/index.js';
import {useDictionaryQuery} from '../../services/dictionary.js';

const MAX_WORDS_PER_READING = 8;

const ReadingWords = ({character, reading, title}) => {
  const {data: entry} = useDictionaryQuery('entry', [reading.id]);
  // 後 and 后 share a simplified form, so each entry lists the words of both.
  const words = (entry?.containedIn ?? []).filter(
    word =>
      word.simplified.includes(character) ||
      word.traditional.includes(character),
  );
  return (
    <WordSection
      title={title}
      twin="组词"
      words={words.slice(0, MAX_WORDS_PER_READING)}
    />
  );
};

const hasSamePinyin = (first, second) =>
  first.pinyin.toLowerCase() === second.pinyin.toLowerCase();

/** Lists the most frequent words that contain `character`, one section per pronunciation. */
export const CommonWords = ({character, readings}) => {
  const distinctReadings = readings.filter(
    reading =>
      readings.find(other => hasSamePinyin(reading, other)) === reading,
  );
  return distinctReadings.map(reading => (
    <ReadingWords
      key={reading.id}
      character={character}
      reading={reading}
      title={
        distinctReadings.length > 1
          ? `Words with ${reading.pinyin}`
          : 'Common words'
      }
    />
  ));
};
