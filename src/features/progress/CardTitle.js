import {StyleSheet} from 'react-native';
import {Heading, Row, Text} from '../../components/index.js';

/** A card's heading, with a `note` or children on the right. */
export const CardTitle = ({title, twin, note, style, children}) => (
  <Row wrap style={[styles.row, style]}>
    <Heading variant="subheading" title={title} twin={twin} />
    {note && (
      <Text variant="small" color="muted">
        {note}
      </Text>
    )}
    {children}
  </Row>
);

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between', rowGap: 0},
});
