import {useNavigation} from '@react-navigation/native';
import {countOf} from '../../../../core/countOf.js';
import {CharacterTile, CharacterTiles} from '../../../components/index.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';
import {useScript} from '../../../store/settings.js';

const EntryCharacter = ({word}) => {
  const navigation = useNavigation();
  const character = word[useScript()];
  const {data} = useDictionaryQuery('getCharacter', [character]);
  const strokeCount = data?.strokes.length;
  return (
    <CharacterTile
      character={character}
      word={word}
      caption={strokeCount ? countOf(strokeCount, 'stroke') : null}
      onPress={() => navigation.push('Character', {character})}
    />
  );
};

export const Characters = ({characters}) =>
  characters.length > 0 && (
    <CharacterTiles title="Characters" twin="汉字">
      {characters.map(word => (
        <EntryCharacter key={word.id} word={word} />
      ))}
    </CharacterTiles>
  );
