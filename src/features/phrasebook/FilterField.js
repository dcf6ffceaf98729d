import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton, TextField} from '../../components/index.js';
import {size} from '../../theme/index.js';

export const FilterField = ({text, onChange}) => {
  const input = useRef(null);
  const firstText = useRef(text).current;

  const handleClear = () => {
    input.current.clear();
    onChange('');
  };

  return (
    <TextField
      ref={input}
      label="Filter the phrasebook"
      placeholder="汉字, pinyin, English"
      icon="search"
      fill="card"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      defaultValue={firstText}
      style={styles.field}
      onChangeText={onChange}>
      {text ? (
        <IconButton
          icon="close-circle"
          label="Clear the filter"
          fill={null}
          color="muted"
          onPress={handleClear}
        />
      ) : null}
    </TextField>
  );
};

const styles = StyleSheet.create({
  field: {marginHorizontal: size.gutter, marginBottom: 12},
});
