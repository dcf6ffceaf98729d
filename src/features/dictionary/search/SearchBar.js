import {StyleSheet} from 'react-native';
import {IconButton, TextField} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {rememberSearch} from './searchHistory.js';

export const SearchBar = ({search, shouldFocusOnClear, onFocus, children}) => (
  <TextField
    key={search.preset.key}
    ref={search.inputRef}
    label="Search the dictionary"
    placeholder="汉字, pinyin, English"
    icon="search"
    fill="card"
    defaultValue={search.preset.text}
    autoFocus={search.preset.focus}
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    enterKeyHint="search"
    style={styles.bar}
    onChangeText={search.setText}
    onFocus={onFocus}
    onSubmitEditing={() => rememberSearch(search.text)}>
    {search.text !== '' && (
      <IconButton
        icon="close-circle"
        label="Clear search"
        fill={null}
        color="muted"
        onPress={() => search.clearText({focus: shouldFocusOnClear})}
      />
    )}
    {children}
  </TextField>
);

const styles = StyleSheet.create({
  bar: {marginHorizontal: size.gutter, marginBottom: 12},
});
