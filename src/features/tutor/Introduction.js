import {StyleSheet, View} from 'react-native';
import {BeanMark, Text} from '../../components/index.js';
import {size} from '../../theme/index.js';
import {GENERAL_STARTERS} from './starterQuestions.js';
import {Starters} from './Starters.js';

export const Introduction = ({onSelect}) => (
  <>
    <View style={styles.greeting}>
      <BeanMark size={64} />
      <Text role="heading" variant="heading" bold center>
        What shall we work on?
      </Text>
      <Text color="muted" center>
        Ask about grammar, check a sentence or just chat. The tutor is an AI,
        and can be wrong.
      </Text>
    </View>
    <Starters starters={GENERAL_STARTERS} onSelect={onSelect} />
  </>
);

const styles = StyleSheet.create({
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: size.gap,
    paddingBottom: size.gap,
  },
});
