import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Divider} from './Surfaces.js';

/** A card of list rows with a line between each two. */
export const RowsCard = ({children}) => (
  <Card style={styles.card}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: 2}});
