import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Footer,
  Heading,
  Notice,
  ScrollBody,
  Text,
  TextField,
} from '../../../components/index.js';
import {explain} from './useImport.js';

export const ListSource = ({
  text,
  error,
  busy,
  onChange,
  onPreview,
  onPickFile,
}) => {
  const firstText = useRef(text).current;
  return (
    <>
      <ScrollBody style={styles.body}>
        <Heading title="Paste a list" twin="粘贴" />
        <TextField
          multiline
          rows={4}
          label="Words to import"
          placeholder={'火锅\n行, háng\n朋友, péngyou, friend'}
          hint="One word a line, in either script. Pinyin beside a word picks its reading."
          autoCapitalize="none"
          autoCorrect={false}
          textAlignVertical="top"
          defaultValue={firstText}
          onChangeText={onChange}
        />
        <Heading title="Or bring a file" twin="文件" style={styles.next} />
        <Text variant="small" color="muted">
          A text export from Pleco or Anki, or a CSV or TSV file from a
          spreadsheet.
        </Text>
        <Button
          kind="secondary"
          icon="document-text-outline"
          title="Choose a file"
          disabled={busy}
          onPress={onPickFile}
        />
      </ScrollBody>
      <Footer>
        {error && <Notice error message={explain(error)} />}
        <Button
          title="Preview"
          busy={busy}
          disabled={!text.trim()}
          onPress={onPreview}
        />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  body: {paddingTop: 28},
  next: {marginTop: 14},
});
