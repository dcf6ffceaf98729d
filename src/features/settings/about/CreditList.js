import {useState} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {
  BottomSheet,
  Button,
  Heading,
  ListRow,
  Tag,
  Text,
} from '../../../components/index.js';
import {RowsCard} from '../../../components/RowsCard.js';
import {showToast} from '../../../store/toast.js';

const openWebsite = async (url, closeSheet) => {
  try {
    await Linking.openURL(url);
  } catch {
    // An open sheet would cover the toast.
    closeSheet();
    showToast("Couldn't open the website");
  }
};

const CreditSheet = ({credit, licenceText, onClose}) => (
  <BottomSheet visible title={credit.name} onClose={onClose}>
    <Text color="muted">{credit.by}</Text>
    <Tag title={credit.licence} fill="mint" style={styles.licence} />
    <Button
      icon="open-outline"
      title="Open website"
      onPress={() => openWebsite(credit.url, onClose)}
    />
    <Button kind="secondary" title="Close" onPress={onClose} />
    {licenceText && (
      <Text selectable variant="caption" color="muted">
        {licenceText}
      </Text>
    )}
  </BottomSheet>
);

/** `notices` maps a credit's id to its full licence text, where the licence requires it. */
export const CreditList = ({title, twin, credits, notices = {}}) => {
  const [openCredit, setOpenCredit] = useState(null);
  return (
    <>
      <Heading title={title} twin={twin} style={styles.heading} />
      <RowsCard>
        {credits.map(credit => (
          <ListRow
            key={credit.id}
            title={credit.name}
            detail={`${credit.what}\n${credit.by}\n${credit.licence}`}
            onPress={() => setOpenCredit(credit)}
          />
        ))}
      </RowsCard>
      {openCredit && (
        <CreditSheet
          credit={openCredit}
          licenceText={notices[openCredit.id]}
          onClose={() => setOpenCredit(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: {marginTop: 8},
  licence: {alignSelf: 'flex-start'},
});
