import {View} from 'react-native';
import {
  Footer,
  Heading,
  Screen,
  SetupSteps,
  Text,
} from '../../components/index.js';
import {SheetPage} from '../../components/SheetPage.js';
import {makeStyles, size} from '../../theme/index.js';

/** One onboarding step. `choice` scrolls, and `children` are pinned in the footer. */
export const Step = ({step, title, message, choice, children}) => {
  const styles = useStyles();
  return (
    <Screen>
      <SheetPage
        intro={
          <>
            <View style={styles.steps}>
              <SetupSteps step={step} />
            </View>
            <Heading variant="title" title={title} />
            <Text color="muted">{message}</Text>
          </>
        }>
        {choice}
      </SheetPage>
      <Footer style={styles.footer}>{children}</Footer>
    </Screen>
  );
};

const useStyles = makeStyles(colors => ({
  steps: {paddingTop: size.gutter, paddingBottom: size.gap},
  footer: {backgroundColor: colors.card},
}));
