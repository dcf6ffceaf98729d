import {useEffect, useState} from 'react';
import {ScrollView} from 'react-native';
import {
  BackHeader,
  Button,
  ContentWarning,
  Footer,
  IconButton,
  Screen,
  Sheet,
} from '../../../components/index.js';
import {playAudio} from '../../../services/audio.js';
import {copyText} from '../../../services/clipboard.js';
import {
  useIsConcealed,
  useScript,
  useSettings,
} from '../../../store/settings.js';
import {makeStyles, size} from '../../../theme/index.js';
import {StarButton} from '../../phrasebook/index.js';
import {Headword} from './Headword.js';
import {useAskTutor} from './useAskTutor.js';

/** The frame of an entry or a saved phrase. Children are its details. */
export const WordPage = ({word, children}) => {
  const styles = useStyles();
  const script = useScript();
  const askTutor = useAskTutor(word);
  const [shown, setShown] = useState(false);
  const concealed = useIsConcealed(word) && !shown;

  useEffect(() => {
    if (useSettings.getState().autoplay && !concealed) {
      playAudio(word.audioKey);
    }
  }, [concealed, word.audioKey]);

  return (
    <Screen>
      <BackHeader>
        <IconButton
          icon="copy-outline"
          label="Copy"
          onPress={() => copyText(word[script])}
        />
        <StarButton word={word} />
      </BackHeader>
      <ScrollView testID="entry" contentContainerStyle={styles.page}>
        <Headword word={word} />
        <Sheet style={styles.sheet}>
          {concealed ? (
            <ContentWarning onShow={() => setShown(true)} />
          ) : (
            children
          )}
        </Sheet>
      </ScrollView>
      {!concealed && (
        <Footer style={styles.footer}>
          <Button
            title="Ask tutor about this"
            icon="chatbubble-ellipses"
            onPress={() => askTutor()}
          />
        </Footer>
      )}
    </Screen>
  );
};

const useStyles = makeStyles(colors => ({
  page: {flexGrow: 1},
  sheet: {
    flexBasis: 'auto',
    flexShrink: 0,
    gap: 22,
    padding: size.gutter,
    paddingTop: 26,
  },
  footer: {backgroundColor: colors.card},
}));
