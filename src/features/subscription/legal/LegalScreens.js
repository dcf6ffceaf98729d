import {StyleSheet, View} from 'react-native';
import {
  BackHeader,
  Heading,
  Screen,
  ScrollBody,
  Sheet,
  Text,
} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {PRIVACY} from './privacy.js';
import {TERMS} from './terms.js';

const LegalPage = ({title, twin, sections}) => (
  <Screen>
    <BackHeader title={title} twin={twin} />
    <Sheet>
      <ScrollBody tabIndex={0} style={styles.body}>
        {sections.map(({text, ...heading}) => (
          <View key={heading.title} style={styles.section}>
            <Heading {...heading} />
            <Text color="muted">{text}</Text>
          </View>
        ))}
      </ScrollBody>
    </Sheet>
  </Screen>
);

export const TermsScreen = () => (
  <LegalPage title="Terms" twin="条款" sections={TERMS} />
);

export const PrivacyScreen = () => (
  <LegalPage title="Privacy" twin="隐私" sections={PRIVACY} />
);

const styles = StyleSheet.create({
  body: {gap: size.gutter, paddingTop: 28},
  section: {gap: 4},
});
