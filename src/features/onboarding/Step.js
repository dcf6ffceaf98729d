import {StyleSheet, View} from 'react-native';
import {Heading, Screen, SetupSteps, Text} from '../../components/index.js';
import {SheetPage} from '../../components/SheetPage.js';
import {size} from '../../theme/index.js';

/** One question. Children are its actions. */
export const Step = ({step, title, message, choice, children}) => (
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
      <View style={styles.actions}>{children}</View>
    </SheetPage>
  </Screen>
);

const styles = StyleSheet.create({
  steps: {paddingTop: size.gutter, paddingBottom: size.gap},
  actions: {marginTop: 'auto', gap: size.gap},
});
