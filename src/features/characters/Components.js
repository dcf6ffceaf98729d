import {useNavigation} from '@react-navigation/native';
import {CharacterTile, CharacterTiles} from '../../components/index.js';

export const Components = ({components}) => {
  const navigation = useNavigation();
  if (components.length === 0) {
    return null;
  }
  return (
    <CharacterTiles title="Components" twin="部件">
      {components.map(({character, name, word}) => (
        <CharacterTile
          key={character}
          character={character}
          word={word}
          name={name}
          onPress={word && (() => navigation.push('Character', {character}))}
        />
      ))}
    </CharacterTiles>
  );
};
