import {StyleSheet} from 'react-native';
import {Row} from './Row.js';
import {Text} from './Text.js';

/** A heading with its small Chinese twin. */
export const Heading = ({title, twin, variant = 'body', lines, style}) => (
  <Row gap={8} wrap={!lines} style={[styles.heading, style]}>
    <Text
      role="heading"
      variant={variant}
      bold
      numberOfLines={lines}
      style={styles.title}>
      {title}
    </Text>
    {twin && (
      <Text variant="small" color="muted" aria-hidden>
        {twin}
      </Text>
    )}
  </Row>
);

const styles = StyleSheet.create({
  heading: {alignItems: 'baseline', rowGap: 0},
  title: {flexShrink: 1},
});
