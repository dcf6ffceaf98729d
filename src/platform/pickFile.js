import {getDocumentAsync} from 'expo-document-picker';

/** Any file, since phones disagree on the type of a .csv or .tsv. Null if cancelled. */
export const pickFile = async () =>
  (await getDocumentAsync({base64: false})).assets?.[0] ?? null;
