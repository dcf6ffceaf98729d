import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ContentWarning, Row, Text} from '../../../components/index.js';
import {useIsConcealed, useScript} from '../../../store/settings.js';
import {WordChip} from './WordChip.js';

const Sense = ({sense, number}) => (
  <Row gap={8} style={styles.sense}>
    {number && (
      <Text variant="small" bold color="muted" style={styles.number}>
        {number}
      </Text>
    )}
    <View style={styles.meaning}>
      <Text variant="subheading" selectable>
        {sense.labels.length > 0 && (
          <Text variant="small" color="muted">
            ({sense.labels.join(', ')}){' '}
          </Text>
        )}
        {useScript() === 'traditional' ? sense.traditionalText : sense.text}
      </Text>
      <Row wrap gap={6}>
        {sense.links.map((link, index) => (
          <WordChip key={index} id={link.entryId} word={link} />
        ))}
      </Row>
    </View>
  </Row>
);

// The sources often list a literal or rare sense before the one a learner needs.
const needsSummary = ({gloss, senses}) =>
  senses.length > 1 && !senses[0].text.includes(gloss.split(';')[0]);

export const Senses = ({entry}) => {
  const [shown, setShown] = useState(false);
  // A wholly sensitive entry has had its warning already.
  const sensitive =
    !entry.sensitive && entry.senses.some(sense => sense.sensitive);
  const concealed = useIsConcealed({sensitive}) && !shown;
  const senses = entry.senses.filter(sense => !(concealed && sense.sensitive));
  return (
    <View style={styles.senses}>
      {needsSummary(entry) && (
        <Text variant="subheading" bold selectable>
          {entry.gloss}
        </Text>
      )}
      {senses.map((sense, index) => (
        <Sense
          key={index}
          sense={sense}
          number={senses.length > 1 && index + 1}
        />
      ))}
      {concealed && (
        <ContentWarning what="Another meaning" onShow={() => setShown(true)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  senses: {gap: 6},
  sense: {alignItems: 'flex-start'},
  number: {minWidth: 18, lineHeight: 28},
  meaning: {flex: 1},
});
