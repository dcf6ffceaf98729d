import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, Heading, Row, Text} from '../../../src/components/index.js';

export const Section = ({title, detail, children}) => (
  <View style={styles.section}>
    <Heading title={title} />
    {detail ? (
      <Text variant="small" color="muted">
        {detail}
      </Text>
    ) : null}
    {children}
  </View>
);

/** A row of `[title, value]` chips. The chosen one is filled, as is one still at work. */
export const Chips = ({options, chosen, onPress}) => {
  const [busyTitle, setBusyTitle] = useState(null);
  const handlePress = async (title, value) => {
    setBusyTitle(title);
    await onPress(value);
    setBusyTitle(null);
  };
  return (
    <Row wrap gap={6} style={styles.chips}>
      {options.map(([title, value]) => (
        <Chip
          key={title}
          title={title}
          fill={value === chosen || title === busyTitle ? 'sky' : 'inset'}
          disabled={busyTitle !== null}
          onPress={() => handlePress(title, value)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({section: {gap: 4}, chips: {rowGap: 0}});
