import {StyleSheet, View} from 'react-native';
import {Heading, HskTag, WordRow} from '../../../components/index.js';
import {size} from '../../../theme/index.js';

export const Section = ({title, twin, children}) => (
  <View style={styles.section}>
    <Heading title={title} twin={twin} />
    {children}
  </View>
);

export const WordSection = ({words, ...heading}) =>
  words.length > 0 && (
    <View>
      <Heading {...heading} />
      {words.map((word, index) => (
        <WordRow key={index} word={word}>
          <HskTag word={word} />
        </WordRow>
      ))}
    </View>
  );

const styles = StyleSheet.create({section: {gap: size.gap}});
